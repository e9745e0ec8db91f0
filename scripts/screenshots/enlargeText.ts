import type { Page } from 'playwright-core';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Shows the text on screen as a phone does at 200%, which a browser cannot be asked to do.
 * react-native-web leaves maxFontSizeMultiplier out of the DOM, so it is read from each element's React fiber.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-enlarged])',
    );
    // Nested text comes first, because it inherits its size until its parent is enlarged.
    for (const element of [...elements].reverse()) {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const multiplier = Math.min(2, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      element.dataset.enlarged = 'true';
    }
  });
}
