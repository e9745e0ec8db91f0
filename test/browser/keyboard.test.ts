import { PHONE } from '@/scripts/preview/openPreview';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

// The browser has no on-screen keyboard. A shorter window resizes the screen as the keyboard does.
const HEIGHT_ABOVE_KEYBOARD = 340;
const launchApp = setUpBrowserTests();

test('the focused field scrolls above the pinned button when the screen shortens', async () => {
  const app = await launchApp();
  await app.tap('Settings', 'tab');
  await app.tap(/^Feedback Report/);
  const field = app.getByRole('textbox', 'Message');
  await field.click();

  await app.page.setViewportSize({ width: PHONE.width, height: HEIGHT_ABOVE_KEYBOARD });

  const button = await app.getByRole('button', 'Send').elementHandle();
  const isAboveButton = await app.page.waitForFunction(
    (pinnedButton) =>
      document.activeElement.getBoundingClientRect().bottom <= pinnedButton.getBoundingClientRect().top,
    button,
  );
  expect(await isAboveButton.jsonValue()).toBe(true);
});
