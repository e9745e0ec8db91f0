import type { ImageFormat, SkCanvas } from '@shopify/react-native-skia';

import { createRandom } from '@/dev/sample/createRandom';
import { PAGE_ORIGIN_MM, PAGE_SIZE_MM } from '@/services/forms/geometry';
import { layoutForm } from '@/services/forms/layoutForm';
import { getTemplate } from '@/services/forms/templates';
import { computeHomography } from '@/services/reader/homography';
import { createGrayImage, createSurface, disposeAfter } from '@/services/reader/skiaImages';
import type { FormShape } from '@/types/forms';
import type { Language } from '@/types/language';
import type { Corners, GrayFrame, SkiaApi } from '@/types/reader';

import { decodeGrayFrame } from './decodeGrayFrame';
import { drawShapes, type SkiaFonts } from './drawShapes';
import { layoutPencilMarks } from './layoutPencilMarks';
import type { SampleSheet } from './sampleSheets';

const WIDTH = 720;
const HEIGHT = 1280;
const JPEG: ImageFormat.JPEG = 3;
const JPEG_QUALITY = 92;
const GRAIN_LINE_COUNT = 70;
/** A sheet seen slightly from below, between the Scan screen's header and its controls. */
const SHEET_CORNERS: Corners = [
  { x: 168, y: 300 },
  { x: 578, y: 312 },
  { x: 586, y: 938 },
  { x: 132, y: 924 },
];

/** What the stand-in camera sees. */
export interface Scene {
  frame: GrayFrame;
  previewUri: string;
}

function renderScene(skia: SkiaApi, draw: (canvas: SkCanvas) => void): Scene {
  return disposeAfter(createSurface(skia, WIDTH, HEIGHT), (surface) => {
    draw(surface.getCanvas());
    return disposeAfter(surface.makeImageSnapshot(), (image) => ({
      frame: decodeGrayFrame(skia, image.encodeToBytes(JPEG, JPEG_QUALITY)),
      previewUri: `data:image/jpeg;base64,${image.encodeToBase64(JPEG, JPEG_QUALITY)}`,
    }));
  });
}

function drawDesk(skia: SkiaApi, canvas: SkCanvas, fonts: SkiaFonts): void {
  const random = createRandom(1);
  const grainLines = Array.from({ length: GRAIN_LINE_COUNT }, (): FormShape => {
    const x = random() * (WIDTH + 100);
    return {
      kind: 'polyline',
      points: [
        { x, y: 0 },
        { x: x - 80 - 20 * random(), y: HEIGHT },
      ],
      stroke: random() < 0.5 ? '#73563C' : '#7F6146',
      strokeWidth: 1 + 7 * random(),
    };
  });
  canvas.clear(skia.Color('#795B41'));
  drawShapes(skia, canvas, fonts, grainLines);
}

function layoutPaper(offsetMm: number, fill: string): FormShape {
  const origin = { x: offsetMm - PAGE_ORIGIN_MM.x, y: offsetMm - PAGE_ORIGIN_MM.y };
  return { kind: 'rectangle', ...origin, ...PAGE_SIZE_MM, cornerRadius: 0.4, fill };
}

export function renderDeskScene(skia: SkiaApi, fonts: SkiaFonts): Scene {
  return renderScene(skia, (canvas) => drawDesk(skia, canvas, fonts));
}

export function renderSheetScene(
  skia: SkiaApi,
  fonts: SkiaFonts,
  sheet: SampleSheet,
  language: Language,
): Scene {
  return renderScene(skia, (canvas) => {
    drawDesk(skia, canvas, fonts);
    canvas.concat(computeHomography(SHEET_CORNERS));
    drawShapes(skia, canvas, fonts, [
      layoutPaper(1, '#5E4530'),
      layoutPaper(0, '#FFFFFF'),
      ...layoutForm(getTemplate(sheet.reading.templateId), language),
      ...layoutPencilMarks(sheet),
    ]);
    // Room light: a camera does not expose paper as pure white.
    canvas.drawColor(skia.Color('#1A100024'));
  });
}

/** Fits a JPEG or PNG file into the frame, turning a landscape photo upright. */
export function renderPhotoScene(skia: SkiaApi, encodedImage: Uint8Array): Scene {
  const photo = decodeGrayFrame(skia, encodedImage);
  const { width, height } = photo;
  const scale = Math.min(WIDTH / Math.min(width, height), HEIGHT / Math.max(width, height));
  return renderScene(skia, (canvas) => {
    canvas.clear(skia.Color('#606060'));
    canvas.translate(WIDTH / 2, HEIGHT / 2);
    canvas.rotate(width > height ? 90 : 0, 0, 0);
    canvas.scale(scale, scale);
    disposeAfter(createGrayImage(skia, photo), (image) =>
      canvas.drawImageCubic(image, -width / 2, -height / 2, 0, 0.5),
    );
  });
}
