import type { PaintStyle, SkCanvas, SkFont, SkPaint, StrokeCap } from '@shopify/react-native-skia';

import { disposeAfter } from '@/services/reader/skiaImages';
import type { FormFonts, FormShape, TextShape } from '@/types/forms';
import type { SkiaApi } from '@/types/reader';

const FILL: PaintStyle.Fill = 0;
const STROKE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
/** Text is scaled down from this size, because glyph widths are rounded at a size of a few units. */
const FONT_SIZE = 100;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

export type SkiaFonts = Record<keyof FormFonts, SkFont>;

export function createSkiaFonts(skia: SkiaApi, fonts: FormFonts): SkiaFonts {
  const createFont = (bytes: Uint8Array): SkFont => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(new Uint8Array(bytes)));
    if (!typeface) throw new Error(`bytes (${bytes.length}) is not a TrueType font`);
    return skia.Font(typeface, FONT_SIZE);
  };
  return { regular: createFont(fonts.regular), bold: createFont(fonts.bold) };
}

function drawText(canvas: SkCanvas, shape: TextShape, paint: SkPaint, font: SkFont): void {
  const width = font.getGlyphWidths(font.getGlyphIDs(shape.text)).reduce((sum, advance) => sum + advance, 0);
  const scale = Math.min(shape.fontSize / FONT_SIZE, (shape.maxWidth ?? Infinity) / width);
  canvas.save();
  canvas.translate(shape.x, shape.y);
  canvas.scale(scale, scale);
  canvas.drawText(shape.text, -width * ANCHOR_RATIOS[shape.anchor], 0, paint, font);
  canvas.restore();
}

/** Draws shapes in the canvas's current coordinates. */
export function drawShapes(skia: SkiaApi, canvas: SkCanvas, fonts: SkiaFonts, shapes: FormShape[]): void {
  function drawShape(shape: FormShape, paint: SkPaint): void {
    if (shape.kind === 'text') {
      drawText(canvas, shape, paint, fonts[shape.weight]);
    } else if (shape.kind === 'circle') {
      canvas.drawCircle(shape.x, shape.y, shape.radius, paint);
    } else if (shape.kind === 'rectangle') {
      const rectangle = skia.XYWHRect(shape.x, shape.y, shape.width, shape.height);
      canvas.drawRRect(skia.RRectXY(rectangle, shape.cornerRadius, shape.cornerRadius), paint);
    } else {
      shape.points.slice(1).forEach(({ x, y }, index) => {
        canvas.drawLine(shape.points[index].x, shape.points[index].y, x, y, paint);
      });
    }
  }

  disposeAfter(skia.Paint(), (paint) => {
    paint.setAntiAlias(true);
    paint.setStrokeCap(ROUND_CAP);
    for (const shape of shapes) {
      if (shape.fill) {
        paint.setStyle(FILL);
        paint.setColor(skia.Color(shape.fill));
        drawShape(shape, paint);
      }
      if (shape.kind !== 'text' && shape.stroke) {
        paint.setStyle(STROKE);
        paint.setStrokeWidth(shape.strokeWidth ?? 1);
        paint.setColor(skia.Color(shape.stroke));
        drawShape(shape, paint);
      }
    }
  });
}
