import {
  expectReaderCitation,
  getButton,
  getParagraph,
  getRadio,
  getReaderPage,
  getScrollOffset,
  openReader,
  scrollReader,
  tapPageMargin,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function getBodyLeft(page, paragraphIndex) {
  return (await getParagraph(page, paragraphIndex).locator('> *').last().boundingBox()).x;
}

test.describe('paragraphs', () => {
  test('nests (a) under (2) in VIII-5', async ({ page }) => {
    await openReader(page, 'VIII-5');
    const enumeratorBox = await page.getByText('(a)', { exact: true }).boundingBox();
    expect(enumeratorBox.x).toBeCloseTo(await getBodyLeft(page, 2), 0);
  });

  test('aligns a continuation with its item in IX-C-2', async ({ page }) => {
    await openReader(page, 'IX-C-2');
    expect(await getBodyLeft(page, 3)).toBeCloseTo(await getBodyLeft(page, 2), 0);
  });

  test('copies a pinpoint citation after a long press', async ({ page, touchDriver }) => {
    await openReader(page, 'VIII-5');
    await touchDriver.touchCenter(page.getByText('(a)', { exact: true }));
    await expect(getButton(page, /^Copy citation/)).toBeVisible();
    await touchDriver.releaseTouch();
    await getButton(page, /^Copy citation/).tap();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('1987 Const., Art. VIII, Sec. 5(2)(a)');
  });

  test('keeps the same paragraph under the header when the size changes', async ({ page }) => {
    const headerHeight = 55;
    await openReader(page, 'VII-18');
    await scrollReader(page, (await getParagraph(page, 2).boundingBox()).y - headerHeight);
    await tapPageMargin(page);
    await getButton(page, 'More actions').tap();
    await getRadio(page, 'Extra large').tap();
    await expect(getRadio(page, 'Extra large')).toBeChecked();
    await expect.poll(async () => (await getParagraph(page, 2).boundingBox()).y).toBe(headerHeight);
  });

  test('returns from a cross-reference to the same offset', async ({ page }) => {
    await openReader(page, 'VII-10');
    await scrollReader(page, 90);
    await page.getByRole('link').first().tap();
    await expectReaderCitation(page, 'Art. VI, Sec. 26');
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('heading', { name: 'Section 10' })).toBeVisible();
    await expect.poll(() => getScrollOffset(page)).toBe(90);
  });
});

test.describe('Focus mode', () => {
  test('moves no line when a tap hides the controls', async ({ page }) => {
    await openReader(page, 'VIII-5');
    const initialBox = await getParagraph(page, 1).boundingBox();
    await getParagraph(page, 1).tap();
    await expect(page.getByTestId('slider-thumb')).toHaveCount(0);
    expect(await getParagraph(page, 1).boundingBox()).toEqual(initialBox);
  });

  test('hides the controls when a finger scrolls down', async ({ page, touchDriver }) => {
    await openReader(page, 'VIII-5');
    await touchDriver.swipeFrom(getReaderPage(page), 0, -200);
    await expect(getButton(page, 'More actions')).toBeHidden();
  });

  test('keeps the controls when a position is restored', async ({ page }) => {
    await page.goto('/reader/VII-18?scrollFraction=1');
    await expect(getParagraph(page, -1)).toBeInViewport();
    await getButton(page, 'More actions').tap();
    await expect(getButton(page, 'Copy text')).toBeVisible();
  });

  test('stays on through a swipe to the next section', async ({ page, touchDriver }) => {
    await openReader(page, 'VIII-5');
    await tapPageMargin(page);
    await touchDriver.swipeFrom(getReaderPage(page), -150, 0);
    await expect(page.getByRole('heading', { name: 'Section 6' })).toBeVisible();
    await expect(getButton(page, 'More actions')).toBeHidden();
  });
});

test.describe('slider', () => {
  for (const [deltaX, citation] of [
    [-150, 'Preamble'],
    [210, 'Art. XVIII, Sec. 27'],
  ] as const) {
    test(`reaches ${citation} at ordinary speed`, async ({ page, touchDriver }) => {
      await openReader(page, 'VIII-5');
      await touchDriver.swipeFrom(page.getByTestId('slider-thumb'), deltaX, 0);
      await expectReaderCitation(page, citation);
    });
  }

  test('ignores a tap and a vertical swipe', async ({ page, touchDriver }) => {
    await openReader(page, 'III-1');
    await page.getByRole('slider').tap();
    await touchDriver.swipeFrom(page.getByRole('slider'), 10, -120);
    await getButton(page, 'Next section').tap();
    await expectReaderCitation(page, 'Art. III, Sec. 2');
  });

  test('offers a way back after a jump', async ({ page, touchDriver }) => {
    await openReader(page, 'III-1');
    await touchDriver.swipeFrom(page.getByTestId('slider-thumb'), 285, 0);
    await expectReaderCitation(page, 'Art. XVIII, Sec. 27');
    await getButton(page, 'Back to Art. III, Sec. 1').tap();
    await expectReaderCitation(page, 'Art. III, Sec. 1');
  });
});

test('leaves a linked Reader for Articles in one step after turning pages', async ({ page }) => {
  await openReader(page, 'III-1');
  await getButton(page, 'Next section').tap();
  await expectReaderCitation(page, 'Art. III, Sec. 2');
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('heading', { name: '1987 Constitution' })).toBeVisible();
});
