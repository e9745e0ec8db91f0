import type { FormShape, FormTemplate, TextShape } from '@/types/forms';
import type { Language } from '@/types/language';

import { INK } from './artwork/shapes';
import { layoutForm } from './layoutForm';

const CHARACTER_WIDTH_RATIO = 0.5;
const TEXT_BAR_HEIGHT_RATIO = 0.6;
const ANCHOR_OFFSET_RATIOS = { start: 0, middle: 0.5, end: 1 };

/** SVG path data in the coordinates of FormTemplate. Three paths stand for about 600 shapes. */
export interface ThumbnailPaths {
  solids: string;
  outlines: string;
  /** Text is illegible at this size, so each line is a bar. */
  textBars: string;
}

// Whole tenths of a millimetre keep the path data short.
function formatLength(lengthMm: number): number {
  return Math.round(lengthMm * 10) / 10;
}

function traceRectangle(x: number, y: number, width: number, height: number): string {
  const roundedWidth = formatLength(width);
  return `M${formatLength(x)} ${formatLength(y)}h${roundedWidth}v${formatLength(height)}h${-roundedWidth}z`;
}

function traceTextBar({ text, x, y, fontSize, anchor }: TextShape): string {
  const width = text.length * fontSize * CHARACTER_WIDTH_RATIO;
  const height = fontSize * TEXT_BAR_HEIGHT_RATIO;
  return traceRectangle(x - width * ANCHOR_OFFSET_RATIOS[anchor], y - height, width, height);
}

function traceShape(shape: Exclude<FormShape, TextShape>): string {
  switch (shape.kind) {
    case 'rectangle':
      return traceRectangle(shape.x, shape.y, shape.width, shape.height);
    case 'circle': {
      const radius = formatLength(shape.radius);
      const arc = `a${radius} ${radius} 0 1 0`;
      const start = `M${formatLength(shape.x - radius)} ${formatLength(shape.y)}`;
      return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    }
    case 'polyline':
      return `M${shape.points.map(({ x, y }) => `${formatLength(x)} ${formatLength(y)}`).join('L')}`;
  }
}

export function createThumbnailPaths(template: FormTemplate, language: Language): ThumbnailPaths {
  const paths: ThumbnailPaths = { solids: '', outlines: '', textBars: '' };
  for (const shape of layoutForm(template, language)) {
    if (shape.kind === 'text') {
      const isBubbleLabel = shape.fill === INK.light;
      if (!isBubbleLabel) paths.textBars += traceTextBar(shape);
    } else {
      paths[shape.fill ? 'solids' : 'outlines'] += traceShape(shape);
    }
  }
  return paths;
}
