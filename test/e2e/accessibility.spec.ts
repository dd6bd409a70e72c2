import { AxeBuilder } from '@axe-core/playwright';

import { createNoteValues, createPinValues, serializeData, TIMESTAMP } from '../store/storeHelpers';
import {
  getButton,
  getVisibleText,
  seedStorage,
  tapPageMargin,
  typeQuery,
  waitUntilTouchable,
} from './support/actions';
import { expect, test } from './support/fixtures';

const USER_DATA = {
  ...createPinValues(['III-1', 'XIII-3']),
  ...createNoteValues({ 'III-12': 'Compare with bail', 'XIII-3': 'Recite on Monday' }),
  readingPosition: serializeData({ sectionId: 'VII-18', scrollFraction: 0.6, savedAt: TIMESTAMP }),
  recentSearches: serializeData([{ query: 'bail', scope: 'all', ranAt: TIMESTAMP }]),
};

const tapButton = (name) => (page) => getButton(page, name).tap();
const tapTab = (name) => (page) => page.getByRole('tab', { name }).tap();

const THEMED_STATES = [
  { url: '/', expectedText: 'Continue reading' },
  { url: '/', expectedText: 'Recent searches', runAction: tapButton('Search') },
  { url: '/', expectedText: 'Your notes', runAction: (page) => typeQuery(page, 'bail') },
  { url: '/', expectedText: 'Go to', runAction: (page) => typeQuery(page, 'art 3 secs 22-23') },
  { url: '/', expectedText: 'No matches', runAction: (page) => typeQuery(page, 'xyzq') },
  { url: '/article/XIII', expectedText: 'Labor' },
  { url: '/article/IX', expectedText: 'Common Provisions' },
  { url: '/part/IX-D', expectedText: 'The Commission on Audit' },
  { url: '/topics', expectedText: 'Z' },
  { url: '/topic/due-process', expectedText: 'Due process' },
  { url: '/pinned', expectedText: 'Art. III, Sec. 1' },
  { url: '/pinned', expectedText: 'Recite on Monday', runAction: tapTab('Notes') },
  { url: '/pinned', expectedText: 'Sections you open appear here', runAction: tapTab('Recent') },
  { url: '/note/XIII-3', expectedText: 'Save' },
  { url: '/note/XIII-3', expectedText: 'Delete this note?', runAction: tapButton('Delete') },
  { url: '/settings', expectedText: 'App theme' },
  { url: '/settings', expectedText: 'Clear', runAction: tapButton('Clear search history') },
  { url: '/about', expectedText: 'No legal advice' },
  { url: '/reader/III-99', expectedText: 'Section not found' },
];

const READER_STATES = [
  { url: '/reader/III-12?query=counsel', expectedText: 'Your note' },
  { url: '/reader/VIII-5?paragraphIndex=1', expectedText: '(1)' },
  { url: '/reader/VII-18', expectedText: 'Copy text', runAction: tapButton('More actions') },
  { url: '/reader/VII-18', expectedText: /^Tap the page/, runAction: tapPageMargin },
];

const CASES = [
  ...['light', 'dark'].map((theme) => ({ settings: { theme }, states: THEMED_STATES })),
  ...['paper', 'sepia', 'night'].map((pageTone) => ({
    settings: { pageTone },
    states: READER_STATES,
  })),
];

// Contrast must not be measured in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { settings, states } of CASES) {
  for (const { url, expectedText, runAction } of states) {
    test(`has no serious axe finding: ${Object.values(settings)}, ${url}, ${expectedText}`, async ({
      page,
    }) => {
      await seedStorage(page, { ...USER_DATA, settings: serializeData(settings) });
      await page.goto(url);
      await page.getByRole('heading').first().waitFor();
      await runAction?.(page);
      await expect(getVisibleText(page, expectedText).first()).toBeVisible();
      await waitUntilTouchable(page);

      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`);
      expect(findings).toEqual([]);
    });
  }
}
