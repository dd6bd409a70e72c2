import { screen, userEvent, within } from '@testing-library/react-native';

import { createNoteValues, createPinValues } from '../store/storeHelpers';
import { pressButton } from '../support/events';
import { getButton, getHeading, getTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('Articles', () => {
  it('opens the Reader directly from the tile of Article I', async () => {
    const app = await renderApp();

    await pressButton('Article I, Island Territory, 1 section');

    expect(app.getPathname()).toBe('/reader/I');
  });

  it('opens a section from its row', async () => {
    const app = await renderApp();

    await pressButton('Article III, Bill of Rights, 3 sections');
    await pressButton(/Entry into cabins/);

    expect(app.getPathname()).toBe('/reader/III-2');
  });

  it('shows each part heading above its sections', async () => {
    await renderApp('/article/II');

    expect(getTexts(/^(Principles|State Policies|League of harbors|Peace and dynasties)$/)).toEqual(
      ['Principles', 'League of harbors', 'State Policies', 'Peace and dynasties'],
    );
  });

  it.each([
    ['Pinned', /Protection of boats/],
    ['Has a note', /Entry into cabins/],
  ])('shows the "%s" icon only in the row of its section', async (label, rowName) => {
    const storedValues = {
      ...createPinValues(['III-1']),
      ...createNoteValues({ 'III-2': 'Note' }),
    };
    await renderApp('/article/III', { storedValues });

    expect(screen.getAllByLabelText(label)).toHaveLength(1);
    expect(within(getButton(rowName)).getByLabelText(label)).toBeOnTheScreen();
  });

  it('opens one screen on a double tap', async () => {
    const app = await renderApp();
    const tile = getButton(/^Article III,/);

    await userEvent.press(tile);
    await userEvent.press(tile);
    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });
});

describe('links', () => {
  it.each([
    ['/article/XX', 'Article not found'],
    ['/part/IX-E', 'Part not found'],
    ['/reader/III-99', 'Section not found'],
    ['/note/III-99', 'Section not found'],
    ['/topic/unknown', 'Topic not found'],
    ['/unknown/path', 'Page not found'],
  ])('%s shows "%s" with a button to Articles', async (url, title) => {
    await renderApp(url);
    expect(getHeading(title)).toBeOnTheScreen();

    await pressButton('Browse Articles');

    expect(getHeading('1987 Constitution')).toBeOnTheScreen();
  });

  it.each(['/reader/III-1', '/article/III', '/part/IX-C', '/topic/privacy', '/unknown/path'])(
    'Back from %s leads to Articles',
    async (url) => {
      await renderApp(url);

      await pressButton('Back');

      expect(getHeading('1987 Constitution')).toBeOnTheScreen();
    },
  );
});
