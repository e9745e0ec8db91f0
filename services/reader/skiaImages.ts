import type { AlphaType, ColorType, SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { GrayFrame, SkiaApi } from '@/types/reader';

// services/ imports only types from Skia. The type checker verifies each value against its enum member.
const OPAQUE: AlphaType.Opaque = 1;
const PREMULTIPLIED: AlphaType.Premul = 2;
const RGBA_8888: ColorType.RGBA_8888 = 4;
const GRAY_8: ColorType.Gray_8 = 14;

/** Calls operation with resource, then disposes resource, also when operation throws. */
export function disposeAfter<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  operation: (resource: Resource) => Result,
): Result {
  try {
    return operation(resource);
  } finally {
    resource.dispose();
  }
}

/** Returns a surface in main memory, which the caller disposes. */
export function createSurface(skia: SkiaApi, width: number, height: number): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for width ${width} and height ${height}`);
  return surface;
}

/** Returns an image of frame, which the caller disposes. */
export function createGrayImage(skia: SkiaApi, { width, height, bytesPerRow, pixels }: GrayFrame): SkImage {
  // Native Data.fromBytes copies the whole ArrayBuffer, and CanvasKit needs the last row's padding too.
  let bytes = pixels;
  if (pixels.byteOffset !== 0 || pixels.length < bytesPerRow * height) {
    bytes = new Uint8Array(bytesPerRow * height);
    bytes.set(pixels.subarray(0, bytes.length));
  }
  const image = disposeAfter(skia.Data.fromBytes(bytes), (data) =>
    skia.Image.MakeImage({ width, height, alphaType: OPAQUE, colorType: GRAY_8 }, data, bytesPerRow),
  );
  if (!image)
    throw new Error(`MakeImage failed for width ${width}, height ${height}, bytesPerRow ${bytesPerRow}`);
  return image;
}

/** Returns four bytes per pixel. CanvasKit cannot read a canvas back as Gray_8. */
export function readRgbaPixels(canvas: SkCanvas, width: number, height: number): Uint8Array {
  const pixels = canvas.readPixels(0, 0, { width, height, alphaType: PREMULTIPLIED, colorType: RGBA_8888 });
  if (!pixels) throw new Error(`readPixels failed for width ${width} and height ${height}`);
  return pixels as Uint8Array;
}
