import {
  expectReaderCitation,
  getButton,
  getParagraph,
  getReaderPage,
  getStoredData,
  typeQuery,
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
  const rowText = await results.getByRole('button').nth(5).textContent();
  const row = results.getByRole('button').filter({ hasText: rowText });
  await results.evaluate((element) => (element.scrollTop = 400));
  const getRowTop = () =>
    row.evaluate((element) => Math.round(element.getBoundingClientRect().top));
  await row.tap({ trial: true });
  const expectedTop = await getRowTop();
  await row.tap();
  await getButton(page, 'Back').tap();
  await expect.poll(getRowTop).toBe(expectedTop);
  expect(await results.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
});
