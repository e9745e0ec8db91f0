// Text is drawn as glyph outlines, each stored once as a form XObject. pdf-lib's subsetter drops
// glyphs of Inter, and embedding both weights whole adds 360 KB and takes seconds without a JIT.
import fontkit, { type Glyph } from '@pdf-lib/fontkit';
import {
  appendBezierCurve,
  closePath,
  concatTransformationMatrix,
  drawObject,
  fill,
  lineTo,
  moveTo,
  type PDFDict,
  PDFName,
  type PDFOperator,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';

import type { TextShape } from '@/types/forms';

import { registerXObject } from './registerXObject';

const REPLACEMENT_CHARACTER = '?';
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

export type TextRenderer = (shape: TextShape) => PDFOperator[];

interface EmbeddedGlyph {
  name: PDFName;
  advanceWidth: number;
}

/** A TrueType outline has only the commands M, L, Q and Z. pdf-lib's drawSvgPath distorts Q. */
function traceGlyph(glyph: Glyph): PDFOperator[] {
  let currentPoint = [0, 0];
  return (glyph.path.toSVG().match(/[MLQZ][^MLQZ]*/g) ?? []).map((command) => {
    if (command === 'Z') return closePath();
    const values = command.slice(1).split(' ').map(Number);
    const [startX, startY] = currentPoint;
    currentPoint = values.slice(-2);
    const [x, y] = currentPoint;
    if (command[0] === 'M') return moveTo(x, y);
    if (command[0] === 'L') return lineTo(x, y);

    const [controlX, controlY] = values;
    const toCubicControl = (end: number, control: number): number => Math.round((end + 2 * control) / 3);
    return appendBezierCurve(
      toCubicControl(startX, controlX),
      toCubicControl(startY, controlY),
      toCubicControl(x, controlX),
      toCubicControl(y, controlY),
      x,
      y,
    );
  });
}

/** The renderer adds each glyph to glyphResources at its first use, and paints in the current fill colour. */
export function createTextRenderer(fontBytes: Uint8Array, glyphResources: PDFDict): TextRenderer {
  const { context } = glyphResources;
  const font = fontkit.create(fontBytes);
  const { minX, minY, maxX, maxY } = font.bbox;
  const glyphsByCharacter = new Map<string, EmbeddedGlyph>();

  function embedGlyph(character: string): EmbeddedGlyph {
    const cachedGlyph = glyphsByCharacter.get(character);
    if (cachedGlyph) return cachedGlyph;

    const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    if (glyph.id === 0) return embedGlyph(REPLACEMENT_CHARACTER);
    const outline = traceGlyph(glyph);
    // A space has no outline, and a fill operator requires a path.
    const operators = outline.length > 0 ? [...outline, fill()] : [];
    const reference = registerXObject(context, operators, { BBox: [minX, minY, maxX, maxY] });
    const embeddedGlyph = {
      name: PDFName.of(`G${reference.objectNumber}`),
      advanceWidth: glyph.advanceWidth,
    };
    glyphResources.set(embeddedGlyph.name, reference);
    glyphsByCharacter.set(character, embeddedGlyph);
    return embeddedGlyph;
  }

  return ({ text, x, y, fontSize, anchor, maxWidth = Infinity }) => {
    const glyphs = [...text.normalize('NFC').replace(/\s/g, ' ')].map(embedGlyph);
    const width = glyphs.reduce((sum, { advanceWidth }) => sum + advanceWidth, 0);
    const scale = Math.min(fontSize / font.unitsPerEm, maxWidth / width);
    return [
      pushGraphicsState(),
      concatTransformationMatrix(scale, 0, 0, -scale, x - width * scale * ANCHOR_RATIOS[anchor], y),
      ...glyphs.flatMap(({ name, advanceWidth }) => [
        drawObject(name),
        concatTransformationMatrix(1, 0, 0, 1, advanceWidth, 0),
      ]),
      popGraphicsState(),
    ];
  };
}
