import {
  appendBezierCurve,
  closePath,
  concatTransformationMatrix,
  drawObject,
  fill,
  fillAndStroke,
  LineCapStyle,
  LineJoinStyle,
  lineTo,
  moveTo,
  type PDFContext,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingGrayscaleColor,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingGrayscaleColor,
  stroke,
} from 'pdf-lib';

import { SHEET_REGION_MM } from '@/services/forms/regions';
import type {
  CircleShape,
  FormFonts,
  FormShape,
  PolylineShape,
  Rectangle,
  RectangleShape,
  ShapePaint,
} from '@/types/forms';

import { createTextRenderer } from './outlineFont';
import { registerXObject } from './registerXObject';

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

function traceShape(shape: RectangleShape | PolylineShape): PDFOperator[] {
  switch (shape.kind) {
    case 'rectangle':
      return traceRoundedRectangle(shape, shape.cornerRadius);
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

/** A form has hundreds of equal bubbles, so each distinct circle is added to xObjects once, with its paint. */
function drawCircle(circle: CircleShape, xObjects: PDFDict): PDFOperator[] {
  const { x, y, radius, strokeWidth = 0 } = circle;
  const name = PDFName.of(['C', radius, strokeWidth, circle.fill, circle.stroke].join('-').replace(/#/g, ''));
  if (!xObjects.has(name)) {
    const bounds = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
    const operators = [...selectPaint(circle), ...traceRoundedRectangle(bounds, radius), paintPath(circle)];
    const extent = radius + strokeWidth;
    xObjects.set(
      name,
      registerXObject(xObjects.context, operators, { BBox: [-extent, -extent, extent, extent] }),
    );
  }
  return [
    pushGraphicsState(),
    concatTransformationMatrix(1, 0, 0, 1, x, y),
    drawObject(name),
    popGraphicsState(),
  ];
}

export function createShapeEmbedder(context: PDFContext, fonts: FormFonts): ShapeEmbedder {
  const xObjects = context.obj({});
  const resources = context.register(context.obj({ XObject: xObjects }));
  const textRenderers = {
    regular: createTextRenderer(fonts.regular, xObjects),
    bold: createTextRenderer(fonts.bold, xObjects),
  };
  const { x, y, width, height } = SHEET_REGION_MM;

  function drawShape(shape: FormShape): PDFOperator[] {
    if (shape.kind === 'circle') return drawCircle(shape, xObjects);
    if (shape.kind === 'text') return [...selectPaint(shape), ...textRenderers[shape.weight](shape)];
    return [...selectPaint(shape), ...traceShape(shape), paintPath(shape)];
  }

  return (shapes) => {
    const operators = [
      setLineCap(LineCapStyle.Round),
      setLineJoin(LineJoinStyle.Round),
      ...shapes.flatMap(drawShape),
    ];
    return registerXObject(context, operators, { BBox: [x, y, x + width, y + height], Resources: resources });
  };
}
