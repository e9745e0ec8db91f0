import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import type { SkiaApi } from '@/types/reader';

/** Loads the Skia API over CanvasKit, for scripts and tests. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  return JsiSkApi(await initializeCanvasKit()) as unknown as SkiaApi;
}
