import { BUBBLE_DIAMETER_MM } from '@/services/forms/geometry';
import type { CircleShape, FormShape, Point, Rectangle, RectangleShape, TextShape } from '@/types/forms';

export const INK = { black: '#000000', dark: '#444444', light: '#949494' };
export const OUTLINE = { stroke: INK.dark, strokeWidth: 0.2 };

/** Inter's cap height as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.727;
const BUBBLE_LABEL_SIZE_MM = 2.3;

export type TextStyle = Pick<TextShape, 'fontSize'> &
  Partial<Pick<TextShape, 'weight' | 'anchor' | 'fill' | 'maxWidth'>>;

/** position.y is the vertical centre of the capital letters. */
export function createText(text: string, position: Point, style: TextStyle): TextShape {
  return {
    kind: 'text',
    text,
    x: position.x,
    y: position.y + (style.fontSize * CAP_HEIGHT_RATIO) / 2,
    weight: 'regular',
    anchor: 'start',
    fill: INK.black,
    ...style,
  };
}

export function createSolidSquare(center: Point, size: number): RectangleShape {
  return {
    kind: 'rectangle',
    x: center.x - size / 2,
    y: center.y - size / 2,
    width: size,
    height: size,
    cornerRadius: 0,
    fill: INK.black,
  };
}

export function createBox(bounds: Rectangle): RectangleShape {
  return { kind: 'rectangle', ...bounds, cornerRadius: 1.4, ...OUTLINE };
}

export function createLabelledBox(bounds: Rectangle, label: string): FormShape[] {
  const labelPosition = { x: bounds.x + 2, y: bounds.y + 2.4 };
  return [createBox(bounds), createText(label, labelPosition, { fontSize: 2.3, fill: INK.dark })];
}

export function createBubble(center: Point): CircleShape {
  return { kind: 'circle', ...center, radius: BUBBLE_DIAMETER_MM / 2, ...OUTLINE };
}

export function createLabelledBubbles(centers: Point[], labels: ArrayLike<string>): FormShape[] {
  return centers.flatMap((center, index) => [
    createBubble(center),
    createText(labels[index], center, { fontSize: BUBBLE_LABEL_SIZE_MM, anchor: 'middle', fill: INK.light }),
  ]);
}
