import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. It returns a function that restores the original sizes. */
function scalePageText(scale: number): () => void {
  // react-native-web leaves the two scaling props out of the DOM, so they are read from React.
  function getMaxScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, inlineStyle };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const elementScale = Math.min(scale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
    if (lineHeight === 'normal') continue;
    element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
  }
  return () => {
    for (const { element, inlineStyle } of texts) Object.assign(element.style, inlineStyle);
  };
}

/** Runs `action` while the text on screen is scaled as a phone's text size setting scales it. */
export async function runWithTextScale(
  page: Page,
  scale: number,
  action: () => Promise<void>,
): Promise<void> {
  const restoreHandle = await page.evaluateHandle(scalePageText, scale);
  await action();
  await restoreHandle.evaluate((restore) => restore());
}
