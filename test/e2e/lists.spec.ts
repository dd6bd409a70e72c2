import { createPinValues } from '../store/storeHelpers';
import { getButton, seedStorage } from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('letter rail', () => {
  test.beforeEach(({ page }) => page.goto('/topics'));

  test('jumps to a tapped letter', async ({ page }) => {
    await page.getByRole('slider').getByText('S').tap();
    await expect(page.getByRole('heading', { name: 'S', exact: true })).toBeInViewport();
  });

  test('keeps the letter in view after returning from a topic', async ({ page }) => {
    await page.getByRole('slider').getByText('M').tap();
    await getButton(page, /^Majority votes/).tap();
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('heading', { name: 'M', exact: true })).toBeInViewport();
  });

  test('follows a drag', async ({ page, touchDriver }) => {
    const rail = page.getByRole('slider');
    await touchDriver.touchCenter(rail.getByText('C'));
    await touchDriver.moveBy(0, ((await rail.boundingBox()).height * 10) / 26);
    await expect(page.getByRole('heading', { name: 'M', exact: true })).toBeInViewport();
  });
});

test.describe('unpinning by swipe', () => {
  test.beforeEach(async ({ page, touchDriver }) => {
    await seedStorage(page, createPinValues(['III-1', 'VIII-1', 'XI-1']));
    await page.goto('/pinned');
    await touchDriver.swipeFrom(getButton(page, /^Art\. VIII, Sec\. 1/), -140, 0);
  });

  test('removes the row without opening it', async ({ page }) => {
    await expect(getButton(page, /^Art\./)).toHaveText([/^Art\. III/, /^Art\. XI/]);
  });

  test('restores the row between its neighbours on Undo', async ({ page }) => {
    const getRowTop = async (name) => (await getButton(page, name).boundingBox()).y;
    await getButton(page, 'Undo').tap();
    await expect(async () => {
      const restoredTop = await getRowTop(/^Art\. VIII/);
      expect(restoredTop).toBeGreaterThan(await getRowTop(/^Art\. III/));
      expect(restoredTop).toBeLessThan(await getRowTop(/^Art\. XI/));
    }).toPass();
  });
});

test('filters topics on each keystroke of fast typing', async ({ page }) => {
  await page.goto('/topics');
  await page.getByRole('textbox').pressSequentially('midnight app', { delay: 15 });
  await expect(page.getByTestId('topic-list').getByRole('button').first()).toContainText(
    'Midnight appointments',
  );
});
