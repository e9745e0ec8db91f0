import {
  appendBezierCurve,
  closePath,
  fill,
  fillAndStroke,
  LineCapStyle,
  LineJoinStyle,
  lineTo,
  moveTo,
  type PDFContext,
  type PDFOperator,
  type PDFRef,
  rectangle,
  setFillingGrayscaleColor,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingGrayscaleColor,
  stroke,
} from 'pdf-lib';

import { SHEET_REGION_MM } from '@/services/forms/regions';
import type { FormFonts, FormShape, Rectangle, ShapePaint, TextShape } from '@/types/forms';

import { createTextRenderer } from './outlineFont';

/** A quarter circle's Bézier control points lie this fraction of the radius from the enclosing corner. */
const CONTROL_POINT_RATIO = 0.45;

/** Stores shapes as a form XObject in form millimetres. */
export type ShapeEmbedder = (shapes: FormShape[]) => PDFRef;

function parseGrayLevel(color: string): number {
  return Math.round(parseInt(color.slice(1, 3), 16) / 2.55) / 100;
}

function traceRoundedRectangle({ x: left, y: top, width, height }: Rectangle, radius: number): PDFOperator[] {
  if (radius === 0) return [rectangle(left, top, width, height)];
  const right = left + width;
  const bottom = top + height;
  const inset = radius * CONTROL_POINT_RATIO;
  return [
    moveTo(right - radius, top),
    appendBezierCurve(right - inset, top, right, top + inset, right, top + radius),
    lineTo(right, bottom - radius),
    appendBezierCurve(right, bottom - inset, right - inset, bottom, right - radius, bottom),
    lineTo(left + radius, bottom),
    appendBezierCurve(left + inset, bottom, left, bottom - inset, left, bottom - radius),
    lineTo(left, top + radius),
    appendBezierCurve(left, top + inset, left + inset, top, left + radius, top),
    closePath(),
  ];
}

function traceShape(shape: Exclude<FormShape, TextShape>): PDFOperator[] {
  switch (shape.kind) {
    case 'rectangle':
      return traceRoundedRectangle(shape, shape.cornerRadius);
    case 'circle': {
      const { x, y, radius } = shape;
      const bounds = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
      return traceRoundedRectangle(bounds, radius);
    }
    case 'polyline':
      return shape.points.map(({ x, y }, index) => (index === 0 ? moveTo(x, y) : lineTo(x, y)));
  }
}

function selectPaint(paint: ShapePaint): PDFOperator[] {
  return [
    ...(paint.fill ? [setFillingGrayscaleColor(parseGrayLevel(paint.fill))] : []),
    ...(paint.stroke ? [setStrokingGrayscaleColor(parseGrayLevel(paint.stroke))] : []),
    ...(paint.strokeWidth ? [setLineWidth(paint.strokeWidth)] : []),
  ];
}

function paintPath(paint: ShapePaint): PDFOperator {
  if (!paint.stroke) return fill();
  return paint.fill ? fillAndStroke() : stroke();
}

export function createShapeEmbedder(context: PDFContext, fonts: FormFonts): ShapeEmbedder {
  const glyphResources = context.obj({});
  const resources = context.register(context.obj({ XObject: glyphResources }));
  const textRenderers = {
    regular: createTextRenderer(fonts.regular, glyphResources),
    bold: createTextRenderer(fonts.bold, glyphResources),
  };
  const { x, y, width, height } = SHEET_REGION_MM;

  const drawShape = (shape: FormShape): PDFOperator[] => [
    ...selectPaint(shape),
    ...(shape.kind === 'text'
      ? textRenderers[shape.weight](shape)
      : [...traceShape(shape), paintPath(shape)]),
  ];

  return (shapes) => {
    const operators = [
      setLineCap(LineCapStyle.Round),
      setLineJoin(LineJoinStyle.Round),
      ...shapes.flatMap(drawShape),
    ];
    const dictionary = { BBox: [x, y, x + width, y + height], Resources: resources };
    return context.register(context.formXObject(operators, dictionary));
  };
}
