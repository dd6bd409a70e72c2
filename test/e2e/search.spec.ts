import {
  expectReaderCitation,
  getButton,
  getParagraph,
  getReaderPage,
  getStoredData,
  typeQuery,
  waitUntilTouchable,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('opens the panel with an upward drag', async ({ page, touchDriver }) => {
  await touchDriver.swipeFrom(getButton(page, 'Search'), 0, -120);
  await expect(page.getByRole('textbox', { name: 'Search' })).toBeFocused();
});

test('closes the panel with a downward drag', async ({ page, touchDriver }) => {
  await getButton(page, 'Search').tap();
  await touchDriver.swipeFrom(page.getByRole('dialog').getByTestId('drag-handle'), 0, 200);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('scrolls the Reader to the first match', async ({ page }) => {
  await typeQuery(page, '"three days, otherwise"');
  await getButton(page, /^Art\. VII, Sec\. 18/).tap();
  await expect(getReaderPage(page).getByTestId('highlight')).toBeInViewport();
});

test('leaves the Reader at its top when the first match is visible there', async ({ page }) => {
  await typeQuery(page, '"equal protection"');
  await getButton(page, /^Art\. III, Sec\. 1 /).tap();
  await expect.poll(() => getStoredData(page, 'readingPosition')).toMatchObject({ isAtTop: true });
});

test('scrolls the Reader to a submitted pinpoint', async ({ page }) => {
  await typeQuery(page, 'Sec. 5(5), Art. VIII');
  await page.keyboard.press('Enter');
  await expectReaderCitation(page, 'Art. VIII, Sec. 5');
  await expect(getParagraph(page, 10).getByText('(5)')).toBeInViewport();
});

test('returns from a result to the same list offset', async ({ page }) => {
  await typeQuery(page, 'congress');
  const results = page.getByTestId('search-results');
  await expect(results.getByTestId('highlight').first()).toBeVisible();
  await results.evaluate((element) => (element.scrollTop = 1500));
  const getCenterText = () =>
    page.evaluate(() => document.elementFromPoint(195, 422).closest('button')?.textContent);
  await expect.poll(getCenterText).toContain('Congress');
  const expectedText = await getCenterText();
  await waitUntilTouchable(page);
  await page.touchscreen.tap(195, 422);
  await getButton(page, 'Back').tap();
  await expect.poll(getCenterText).toBe(expectedText);
  expect(await results.evaluate((element) => element.scrollTop)).toBe(1500);
});
