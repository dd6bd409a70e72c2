import { createPinValues } from '../store/storeHelpers';
import {
  getButton,
  getStoredData,
  openReader,
  seedStorage,
  waitUntilTouchable,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** Runs in the page, so that test-runner latency cannot separate the two clicks. */
function clickTwice(button, secondTargetText?: string) {
  return button.evaluate(async (element, targetText) => {
    let box = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (targetText) {
      const buttons = [...document.querySelectorAll('button')];
      box = buttons
        .find((candidate) => candidate.textContent === targetText)
        .getBoundingClientRect();
    }
    const secondTarget = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
    secondTarget.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, secondTargetText);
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
  await clickTwice(getButton(page, 'Save'));
  await waitUntilTouchable(page);
  await expect(getButton(page, 'Edit note')).toBeVisible();
});
