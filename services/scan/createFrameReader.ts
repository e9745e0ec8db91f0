import { analyzeFrame } from '@/services/reader/analyzeFrame';
import { readSheet } from '@/services/reader/readSheet';
import type { SkiaApi } from '@/types/reader';
import type { FrameReader } from '@/types/scan';

export function createFrameReader(skia: SkiaApi): FrameReader {
  return { analyzeFrame, readSheet: (frame, analysis) => readSheet(skia, frame, analysis) };
}
