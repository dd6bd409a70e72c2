import { screen } from '@testing-library/react-native';

import userDataV1 from '../fixtures/userDataV1.json';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressRadio,
  pressSystemBack,
  replaceText,
} from '../support/events';
import { performSwipe } from '../support/gestures';
import {
  getHeading,
  getHighlights,
  getListedCitations,
  getTexts,
  queryButton,
} from '../support/queries';
import { getRequestedOffsets, selectMoreAction } from '../support/reader';
import { renderApp } from '../support/renderApp';
import {
  enterQuery,
  QUERY_PLACEHOLDER,
  querySearchField,
  renderSearchPanel,
} from '../support/search';

describe('opening', () => {
  it.each(['/', '/topics', '/pinned'])('opens by a tap on the handle of %s', async (url) => {
    await renderApp(url);

    await pressButton('Search');

    expect(querySearchField()).toBeOnTheScreen();
  });

  it('opens by an upward drag on the handle', async () => {
    await renderApp();

    await performSwipe('search-pull', { translationY: -40 });

    expect(querySearchField()).toBeOnTheScreen();
  });

  it('has no handle on Settings', async () => {
    await renderApp('/settings');

    expect(queryButton('Search')).toBeNull();
  });

  it('opens over the Reader, to which Close returns', async () => {
    await renderApp('/reader/III-1');

    await selectMoreAction('Search');
    expect(querySearchField()).toBeOnTheScreen();

    await pressButton('Close');
    expect(getHeading('Art. III, Sec. 1')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it.each([
    ['Close', () => pressButton('Close')],
    ['a downward drag', () => performSwipe('sheet-drag', { translationY: 120 })],
    [
      'a tap on the scrim',
      () => pressElement(screen.getByTestId('scrim', { includeHiddenElements: true })),
    ],
    ['the system back button', pressSystemBack],
  ])('closes by %s', async (_description, closePanel) => {
    const app = await renderSearchPanel();

    await closePanel(app);

    expect(querySearchField()).toBeNull();
    expect(getHeading('1987 Constitution')).toBeOnTheScreen();
  });

  it('stays open after a short drag', async () => {
    await renderSearchPanel();

    await performSwipe('sheet-drag', { translationY: 20 });

    expect(querySearchField()).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('searches 250 ms after the last change', async () => {
    await renderSearchPanel();

    await replaceText(QUERY_PLACEHOLDER, 'pearl');
    await advanceTime(200);
    await replaceText(QUERY_PLACEHOLDER, 'pearls');
    await advanceTime(249);
    expect(getHighlights()).toEqual([]);

    await advanceTime(1);
    expect(getHighlights()).toEqual(['Pearls']);
  });

  it('does not search for one character', async () => {
    await renderSearchPanel();

    await enterQuery('p');

    expect(getHeading('Find any provision')).toBeOnTheScreen();
  });

  it('lets a result take the first tap while the keyboard is open', async () => {
    await renderSearchPanel();

    await enterQuery('pearls');

    expect(screen.getByTestId('search-results')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

it('keeps the query, scope and scroll offset after Back from a result', async () => {
  const app = await renderSearchPanel();
  await pressRadio('Government');
  await enterQuery('tellers');
  const resultList = screen.getByTestId('search-results');
  const scrollRequestCount = getRequestedOffsets('search-results').length;

  await pressButton(/Seven tellers/);
  await pressSystemBack(app);

  expect(querySearchField()).toHaveDisplayValue('tellers');
  expect(screen.getByRole('radio', { name: 'Government' })).toBeChecked();
  expect(resultList).toBeVisible();
  expect(getRequestedOffsets('search-results')).toHaveLength(scrollRequestCount);
});

describe('recent searches', () => {
  const storedValues = { recentSearches: userDataV1.recentSearches };

  it('omits a query that was only typed', async () => {
    await renderSearchPanel();

    await enterQuery('pearls');
    await pressButton('Clear text');

    expect(getHeading('Find any provision')).toBeOnTheScreen();
  });

  it('includes a query whose result was opened', async () => {
    await renderSearchPanel();
    await enterQuery('salt');

    await pressButton(/belong to the league/);
    await pressButton('Back');
    await pressButton('Clear text');

    expect(screen.getByText('salt')).toBeOnTheScreen();
  });

  it('runs a search again in its own scope', async () => {
    await renderSearchPanel(storedValues);

    await pressButton(/^due process/);

    expect(screen.getByRole('radio', { name: 'Bill of Rights' })).toBeChecked();
    expect(getListedCitations()).toEqual(['Art. III, Sec. 1']);
  });

  it.each([
    ['Remove pearls', ['due process']],
    ['Clear all', []],
  ])('after "%s" lists %j', async (label, expectedQueries) => {
    await renderSearchPanel(storedValues);

    await pressButton(label);

    expect(getTexts(/^(due process|pearls)$/)).toEqual(expectedQueries);
  });
});
