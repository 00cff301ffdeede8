import { createStorageEntries } from './sample-data';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
  hasTouch: true,
};

/** Replaces the browser's stored data, from a page that does not run the app. */
export async function seedBrowser(page, data) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    await createStorageEntries(data),
  );
}
