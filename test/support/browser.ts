import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/use-single-tap';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
  hasTouch: true,
};

/** Replaces the browser's stored data, from a page that does not run the app. */
export async function seedBrowser(page, entries) {
  await page.goto('/metadata.json');
  await page.evaluate((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
  }, entries);
}

/** Runs in the browser. Waits out the double-tap timeout if `element` is where the previous tap landed. */
async function waitForSingleTap(element, [distance, timeoutMs]) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const previous = window.previousTap;
  if (previous && Math.hypot(x + width / 2 - previous.x, y + height / 2 - previous.y) < 2 * distance)
    await new Promise((resolve) => setTimeout(() => setTimeout(resolve, timeoutMs)));
  addEventListener('click', (event) => (window.previousTap = event), { capture: true, once: true });
}

/** Clicks `locator` so that the app does not take it for the second tap of a double tap. */
export async function tapOnce(locator) {
  await locator.click({ trial: true });
  await locator.evaluate(waitForSingleTap, [DOUBLE_TAP_DISTANCE, DOUBLE_TAP_TIMEOUT_MS]);
  await locator.click();
}

/** Runs in the browser. Scrolls every scroll view to its end, and returns their total height. */
export function scrollToEnd() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.scrollHeight > element.clientHeight + 20,
  );
  for (const scrollView of scrollViews) scrollView.scrollTop = scrollView.scrollHeight;
  return scrollViews.reduce((height, { scrollHeight }) => height + scrollHeight, 0);
}
