import {
  expectReaderCitation,
  getButton,
  getParagraph,
  getRadio,
  getScrollOffset,
  getStoredData,
  getVisibleText,
  openReader,
  scrollReader,
  typeQuery,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('1. shows 18 Article tiles, the Preamble and no Continue card on first run', async ({
  page,
}) => {
  await page.goto('/');
  const tiles = getButton(page, /^Article [IVX]+,/);
  await expect(tiles).toHaveCount(18);
  const countLabels = await tiles.getByText(/^\d+ sections?$/).allTextContents();
  expect(countLabels.reduce((sum, label) => sum + parseInt(label, 10), 0)).toBe(306);
  await expect(getButton(page, /^Preamble/)).toBeVisible();
  await expect(getButton(page, /^Continue reading/)).toHaveCount(0);
});

test('2. opens one of the four parts of Article IX', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Article IX,/).tap();
  await expect(getButton(page, /^[A-D] .* sections$/)).toHaveCount(4);
  await getButton(page, /Commission on Elections/).tap();
  await expect(getButton(page, /^Section \d+ /)).toHaveCount(11);
  await getButton(page, /^Section 11 /).tap();
  await expectReaderCitation(page, 'Art. IX-C, Sec. 11');
});

test('3. finds Suffrage in Topics', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Topics' }).tap();
  await page.getByRole('textbox', { name: 'Filter topics' }).fill('Suffr');
  await getButton(page, /^Suffrage \d+ sections$/).tap();
  await expect(getButton(page, /^Art\. V, Sec\. 1 /)).toBeVisible();
});

test('4. drags the slider to Art. VIII, Sec. 1 and continues with Next', async ({
  page,
  touchDriver,
}) => {
  await openReader(page, 'III-1');
  const label = page.getByTestId('slider-label');
  await touchDriver.touchCenter(page.getByTestId('slider-thumb'));
  await touchDriver.moveBy(62, 0, { stepCount: 3 });
  await expect(label).toContainText('Art. VII,');
  await expect(async () => {
    await touchDriver.moveBy(6, 0, { stepCount: 1, stepMs: 150 });
    await expect(label.getByText('Art. VIII, Sec. 1', { exact: true })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  await touchDriver.releaseTouch();
  await expectReaderCitation(page, 'Art. VIII, Sec. 1');
  await getButton(page, 'Next section').tap();
  await expectReaderCitation(page, 'Art. VIII, Sec. 2');
});

test('5. disables Previous on the Preamble, where Next opens Art. I', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Preamble/).tap();
  await expect(getButton(page, 'Previous section')).toBeDisabled();
  await getButton(page, 'Next section').tap();
  await expectReaderCitation(page, 'Art. I');
});

test('6. limits a Bill of Rights search to Article III, with highlights', async ({ page }) => {
  await page.goto('/');
  await typeQuery(page, 'due process');
  await getRadio(page, 'Bill of Rights').tap();
  const results = page.getByTestId('search-results');
  await expect(results.getByTestId('highlight')).toHaveText(['due process', 'due process']);
  const sectionRows = results.getByRole('button', { name: 'Art. ' });
  await expect(sectionRows.filter({ hasNotText: 'Art. III,' })).toHaveCount(0);
});

test('7. switches to All from an empty scope', async ({ page }) => {
  await page.goto('/');
  await typeQuery(page, 'xyzq');
  await getRadio(page, 'Economy').tap();
  await expect(getVisibleText(page, 'No matches in this scope')).toBeVisible();
  await getButton(page, 'Switch to All').tap();
  await expect(getRadio(page, 'All')).toBeChecked();
});

test('8. lists a repeated search once, at the top, and runs it again', async ({ page }) => {
  await page.goto('/');
  for (const queryText of ['bail', 'martial law', 'bail']) {
    await typeQuery(page, queryText);
    await page.keyboard.press('Enter');
    await getButton(page, 'Close').tap();
    await expect(page.getByTestId('scrim')).toHaveCount(0);
  }
  await getButton(page, 'Search').tap();
  await expect(getButton(page, /. All$/)).toHaveText([/^bail/, /^martial law/]);
  await getButton(page, 'bail All').tap();
  await expect(page.getByTestId('highlight').first()).toHaveText('bail');
});

test('9. keeps a note through a restart, until it is deleted', async ({ page }) => {
  const noteText = getVisibleText(page, 'Recite on Monday');
  await openReader(page, 'III-1');
  await getButton(page, 'Add note').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Recite on Monday');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Edit note')).toBeVisible();

  await page.goto('/pinned');
  await page.getByRole('tab', { name: 'Notes' }).tap();
  await noteText.tap();
  await expectReaderCitation(page, 'Art. III, Sec. 1');
  await noteText.tap();
  await getButton(page, 'Delete').tap();
  await page
    .getByRole('dialog', { name: 'Delete this note?' })
    .getByText('Delete', { exact: true })
    .tap();
  await expect(getButton(page, 'Add note')).toBeVisible();
  await expect(noteText).toHaveCount(0);
  await getButton(page, 'Back').tap();
  await expect(getVisibleText(page, 'Notes you write appear here')).toBeVisible();
});

test('10. resumes a long section at 60% after a restart', async ({ page }) => {
  const footerTop = 767;
  await openReader(page, 'VII-18');
  const lastParagraphBox = await getParagraph(page, -1).boundingBox();
  const offset = Math.round(0.6 * (lastParagraphBox.y + lastParagraphBox.height - footerTop));
  await scrollReader(page, offset);
  await expect
    .poll(async () => (await getStoredData(page, 'readingPosition')).scrollFraction)
    .toBeCloseTo(0.6);

  await page.goto('/');
  await getButton(page, /^Continue reading, Art\. VII, Sec\. 18, .* 60% read$/).tap();
  await expect.poll(() => getScrollOffset(page)).toBe(offset);
});

test('11. copies the citation of Art. IX-C, Sec. 2', async ({ page }) => {
  await openReader(page, 'IX-C-2');
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Copy citation/).tap();
  await expect(getVisibleText(page, 'Citation copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '1987 Const., Art. IX-C, Sec. 2',
  );
});

test('12. applies reading settings at once and after a restart', async ({ page }) => {
  async function expectReadingSettings() {
    const text = getParagraph(page, 0).getByText(/due process/);
    await expect(text).toHaveCSS('font-size', '23px');
    await expect(text).toHaveCSS('font-family', 'Roboto400');
    await expect(text).toHaveCSS('color', 'rgb(217, 214, 205)');
  }

  await openReader(page, 'III-1');
  await getButton(page, 'More actions').tap();
  for (const name of ['Extra large', 'Sans-serif', 'Night']) await getRadio(page, name).tap();
  await expectReadingSettings();
  await page.reload();
  await expectReadingSettings();
});
