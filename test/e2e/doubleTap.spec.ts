import { createPinValues } from '../store/storeHelpers';
import {
  getButton,
  getStoredData,
  openReader,
  seedStorage,
  waitUntilTouchable,
} from './support/actions';
import { expect, test } from './support/fixtures';

/**
 * Clicks `button`, then the topmost element over the button `secondName` as soon as that appears.
 * Runs in the page, so that test-runner latency cannot separate the two clicks.
 */
function clickTwice(button, secondName: string) {
  return button.evaluate(async (element, name) => {
    const findSecondButton = () =>
      [...document.querySelectorAll('button')].find(
        (candidate) =>
          (candidate.ariaLabel ?? candidate.textContent) === name &&
          !candidate.closest('[inert]') &&
          candidate.checkVisibility({ visibilityProperty: true }),
      );
    element.click();
    while (!findSecondButton()) await new Promise(requestAnimationFrame);
    const { x, y, width, height } = findSecondButton().getBoundingClientRect();
    const topmostElement = document.elementFromPoint(x + width / 2, y + height / 2);
    topmostElement.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, secondName);
}

test('ignores a second tap that lands on the Delete button of a new dialog', async ({ page }) => {
  await seedStorage(page, createPinValues(['III-1']));
  await page.goto('/settings');
  await clickTwice(getButton(page, 'Delete all notes and pins'), 'Delete');
  await getButton(page, 'Cancel').tap();
  expect(await getStoredData(page, 'pins')).toHaveLength(1);
});

test('ignores a second tap on Save that lands on the Reader', async ({ page }) => {
  await openReader(page, 'III-1');
  await getButton(page, 'Add note').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Recite');
  await clickTwice(getButton(page, 'Save'), 'More actions');
  await waitUntilTouchable(page);
  await expect(getButton(page, 'Edit note')).toBeVisible();
});
