import type { Page } from 'playwright-core';

// Scripts are strings, because tsx adds helper calls to a function's source that the page lacks.
const STOP_CLOCK_ON_CARD = `{
  const observer = new MutationObserver(() => {
    if (!document.querySelector('[role="region"]')) return;
    observer.disconnect();
    const readClock = Date.now;
    const stoppedAt = readClock();
    Date.now = () => stoppedAt;
    window.resumeClock = () => { Date.now = readClock; };
  });
  observer.observe(document.body, { childList: true, subtree: true });
}`;

/** Stops the app's clock when the next result card appears, so that a slow machine cannot miss its two seconds. */
export async function holdResultCard(page: Page): Promise<void> {
  await page.evaluate(STOP_CLOCK_ON_CARD);
}

/** Resumes the clock, and waits until the card has gone. */
export async function releaseResultCard(page: Page): Promise<void> {
  await page.evaluate('window.resumeClock()');
  await page.getByRole('region').waitFor({ state: 'hidden' });
}
