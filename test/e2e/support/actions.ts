import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getReaderPage(page: Page) {
  return page.getByTestId('reader-page').filter({ visible: true });
}

export function getParagraph(page: Page, paragraphIndex: number) {
  return getReaderPage(page).getByTestId('paragraph').nth(paragraphIndex);
}

export function getScrollOffset(page: Page) {
  return getReaderPage(page).evaluate((element) => element.scrollTop);
}

export async function expectReaderCitation(page: Page, citation: string) {
  await expect(page.getByRole('slider', { name: 'Section' })).toHaveAttribute(
    'aria-valuetext',
    citation,
  );
}

export function getStoredData(page: Page, key: string) {
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey))?.data, key);
}

export async function waitUntilTouchable(page: Page) {
  await expect(page.getByTestId('double-tap-blocker')).toHaveCount(0);
}

/** The Reader saves a position once it has measured the page. */
export async function openReader(page: Page, sectionId: string) {
  await page.goto(`/reader/${sectionId}`);
  await expect.poll(() => getStoredData(page, 'readingPosition')).toMatchObject({ sectionId });
}

export async function scrollReader(page: Page, offset: number) {
  await getReaderPage(page).evaluate((element, top) => (element.scrollTop = top), offset);
  await expect(getButton(page, 'More actions')).toBeHidden();
}

export async function tapPageMargin(page: Page) {
  await waitUntilTouchable(page);
  await page.touchscreen.tap(4, 400);
}

export async function typeQuery(page: Page, queryText: string) {
  await getButton(page, 'Search').tap();
  await page.getByRole('textbox', { name: 'Search' }).fill(queryText);
}

/** Sets storage before the first page load only, so a reload behaves as a restart. */
export async function seedStorage(page: Page, values: Record<string, string>) {
  await page.addInitScript((initialValues) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialValues);
  }, values);
}
