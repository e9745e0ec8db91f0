import { createSurface, disposeAfter, readRgbaPixels } from '@/services/reader/skiaImages';
import type { GrayFrame, SkiaApi } from '@/types/reader';

/** Rec. 601 luma, as in the Y plane of a camera frame. */
function convertToLuminance(rgba: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(rgba.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = 0.299 * rgba[index * 4] + 0.587 * rgba[index * 4 + 1] + 0.114 * rgba[index * 4 + 2] + 0.5;
  }
  return pixels;
}

/** Decodes a JPEG or PNG file to the frame that a camera would deliver. Transparent areas become white. */
export function decodeGrayFrame(skia: SkiaApi, encodedImage: Uint8Array): GrayFrame {
  // The copy starts at byteOffset 0, which native Data.fromBytes assumes.
  const decodedImage = disposeAfter(skia.Data.fromBytes(new Uint8Array(encodedImage)), (data) =>
    skia.Image.MakeImageFromEncoded(data),
  );
  if (!decodedImage)
    throw new Error(`encodedImage (${encodedImage.length} bytes) is not a JPEG or PNG image`);

  return disposeAfter(decodedImage, (image) => {
    const width = image.width();
    const height = image.height();
    return disposeAfter(createSurface(skia, width, height), (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(skia.Color('white'));
      canvas.drawImage(image, 0, 0);
      return {
        width,
        height,
        bytesPerRow: width,
        pixels: convertToLuminance(readRgbaPixels(canvas, width, height)),
      };
    });
  });
}
