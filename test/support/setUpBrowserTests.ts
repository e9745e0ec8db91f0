import { openPreview } from '@/scripts/preview/openPreview';
import { startPreviewHost } from '@/scripts/preview/startPreviewHost';

/** Registers the hooks of a browser test file, and returns launchApp. A console error or warning fails the test. */
export function setUpBrowserTests() {
  let host;
  const previews = [];

  beforeAll(async () => {
    host = await startPreviewHost();
  });
  afterAll(() => host.stop());
  afterEach(async () => {
    const openedPreviews = previews.splice(0);
    await Promise.all(openedPreviews.map((preview) => preview.close()));
    expect(openedPreviews.flatMap((preview) => preview.consoleProblems)).toEqual([]);
  });

  return async function launchApp(options = {}) {
    const preview = await openPreview(host, options);
    previews.push(preview);
    return preview;
  };
}

expect.extend({
  /** Waits until the locator matches a visible element. */
  async toAppear(locator) {
    const error = await locator
      .first()
      .waitFor()
      .catch((timeoutError) => timeoutError);
    const visibleText = error && (await locator.page().locator('body').innerText());
    return { pass: !error, message: () => `${locator} did not appear. The page shows:\n${visibleText}` };
  },
  /** Waits until the locator matches no visible element. */
  async toDisappear(locator) {
    const error = await locator
      .first()
      .waitFor({ state: 'hidden' })
      .catch((timeoutError) => timeoutError);
    return { pass: !error, message: () => `${locator} is still visible` };
  },
});
