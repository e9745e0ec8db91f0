// Draws the app icon, the adaptive icon's foreground and the splash images into assets/.
import { writeFileSync } from 'node:fs';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import type { SkiaApi } from '@/types/reader';

import { loadNodeSkia } from './support/loadNodeSkia';

const IMAGE_SIZE = 1024;
// Relative to the side of the square that the four markers span.
const MARKER_SIZE = 0.25;
const MARKER_RADIUS = 0.045;
const BUBBLE_RADIUS = 0.225;

interface IconImage {
  path: string;
  /** The logo's side, as a fraction of the image's. */
  logoScale: number;
  logoColor: string;
  backgroundColor: string;
}

const IMAGES: IconImage[] = [
  {
    path: 'assets/icon.png',
    logoScale: 0.6,
    logoColor: LIGHT_COLORS.onPrimary,
    backgroundColor: LIGHT_COLORS.primary,
  },
  // The logo's diagonal fits Android's safe circle, which is 66 of 108 units wide.
  {
    path: 'assets/adaptive-icon.png',
    logoScale: 0.4,
    logoColor: LIGHT_COLORS.onPrimary,
    backgroundColor: 'transparent',
  },
  {
    path: 'assets/splash-light.png',
    logoScale: 0.66,
    logoColor: LIGHT_COLORS.primary,
    backgroundColor: 'transparent',
  },
  {
    path: 'assets/splash-dark.png',
    logoScale: 0.66,
    logoColor: DARK_COLORS.primary,
    backgroundColor: 'transparent',
  },
];

function drawIcon(skia: SkiaApi, { logoScale, logoColor, backgroundColor }: IconImage): Uint8Array {
  const surface = skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`Surface.Make(${IMAGE_SIZE}, ${IMAGE_SIZE}) returned null`);
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  paint.setColor(skia.Color(logoColor));

  canvas.clear(skia.Color(backgroundColor));
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(IMAGE_SIZE * logoScale, IMAGE_SIZE * logoScale);
  canvas.drawCircle(0, 0, BUBBLE_RADIUS, paint);
  const markerOffsets = [-0.5, 0.5 - MARKER_SIZE];
  for (const x of markerOffsets) {
    for (const y of markerOffsets) {
      canvas.drawRRect(
        skia.RRectXY(skia.XYWHRect(x, y, MARKER_SIZE, MARKER_SIZE), MARKER_RADIUS, MARKER_RADIUS),
        paint,
      );
    }
  }
  return surface.makeImageSnapshot().encodeToBytes();
}

async function buildIcons(): Promise<void> {
  const skia = await loadNodeSkia();
  IMAGES.forEach((image) => writeFileSync(image.path, drawIcon(skia, image)));
}

void buildIcons();
