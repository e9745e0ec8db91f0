import type { Preview } from '@/scripts/preview/openPreview';

/** A virtualized list renders its new items within this time. */
const SETTLING_DURATION_MS = 500;

export async function scrollBy({ page }: Preview, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SETTLING_DURATION_MS);
}
