import { screen } from '@testing-library/react-native';

import { createNoteValues } from '../store/storeHelpers';
import { pressButton, pressRadio } from '../support/events';
import {
  getButton,
  getHeading,
  getHighlights,
  getListedCitations,
  getTextContent,
  queryButton,
} from '../support/queries';
import { getRequestedPageOffset, layOutPage, selectMoreAction } from '../support/reader';
import { renderApp } from '../support/renderApp';
import { enterQuery, renderSearchPanel, submitQuery } from '../support/search';

async function openResult(queryText: string, resultName: RegExp) {
  await renderSearchPanel();
  await enterQuery(queryText);
  await pressButton(resultName);
}

async function renderScopedSearch(scopeLabel: string, queryText: string) {
  await renderSearchPanel();
  await pressRadio(scopeLabel);
  await enterQuery(queryText);
}

describe('groups', () => {
  it.each([
    ['due process', ['Best matches', 'Your notes', 'In the text · 2 sections']],
    ['"due process"', ['Your notes', 'In the text · 2 sections']],
    ['Art. III, Sec. 2', ['Go to']],
  ])('for %s are %j', async (queryText, expectedHeadings) => {
    await renderSearchPanel(createNoteValues({ 'X-1': 'Compare with due process' }));

    await enterQuery(queryText);

    expect(screen.getAllByRole('heading').map(getTextContent)).toEqual(expectedHeadings);
  });

  it('opens a best match that names its topic', async () => {
    await openResult('voting age', /Who may vote.*Topic: Suffrage/);

    expect(getHeading('Art. V, Sec. 1')).toBeOnTheScreen();
  });

  it('opens the section of a matching note', async () => {
    const app = await renderSearchPanel(createNoteValues({ 'X-1': 'Recitation on Monday' }));

    await enterQuery('recitation');
    await pressButton(/on Monday/);

    expect(app.getPathname()).toBe('/reader/X-1');
  });
});

describe('matches outside the scope', () => {
  it('are counted under the results, in a row that switches to All', async () => {
    await renderScopedSearch('Bill of Rights', 'due process');

    await pressButton('1 more in All');

    expect(getListedCitations()).toEqual(['Art. VIII, Sec. 1', 'Art. III, Sec. 1']);
  });

  it('are counted in the empty state', async () => {
    await renderScopedSearch('Economy', 'due process');

    expect(screen.getByText('Found 2 sections outside it.')).toBeOnTheScreen();
  });

  it('are not offered in the All scope', async () => {
    await renderScopedSearch('All', 'xyzq');

    expect(getHeading('No matches')).toBeOnTheScreen();
    expect(queryButton('Switch to All')).toBeNull();
  });
});

describe('citations', () => {
  it.each([
    ['art 3 sec 2', '/reader/III-2'],
    ['Article III', '/article/III'],
    ['art ix-c', '/part/IX-C'],
    ['pearls', '/'],
  ])('submitting "%s" ends at %s', async (queryText, expectedPathname) => {
    const app = await renderSearchPanel();

    await submitQuery(queryText);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('lists each candidate of an ambiguous citation instead of opening one', async () => {
    await renderSearchPanel();

    await submitQuery('art 9 sec 1');

    expect(getListedCitations()).toEqual([
      'Art. IX-A, Sec. 1',
      'Art. IX-B, Sec. 1',
      'Art. IX-C, Sec. 1',
      'Art. IX-D, Sec. 1',
    ]);
  });

  it('shows the row of a section outside the scope', async () => {
    await renderScopedSearch('Economy', 'art 3 sec 2');

    expect(getButton(/^Art\. III, Sec\. 2/)).toBeOnTheScreen();
  });

  it('explains a citation that does not exist', async () => {
    await renderScopedSearch('All', 'art 3 sec 9');

    expect(screen.getByText(/^Article III has 3 sections/)).toBeOnTheScreen();
  });

  it('scrolls to the paragraph of a pinpoint', async () => {
    await renderSearchPanel();

    await submitQuery('art 8 sec 2(2)(a)');
    await layOutPage();

    expect(getRequestedPageOffset()).toBe(634);
  });
});

describe('the Reader opened from a result', () => {
  it('scrolls to the first match', async () => {
    await openResult('"cases about"', /anchors/);

    await layOutPage();

    expect(getRequestedPageOffset()).toBeCloseTo(543, 0);
  });

  it('highlights every hit', async () => {
    await openResult('cabin', /shall be entered/);

    expect(getHighlights()).toEqual(['cabin', 'cabin']);
  });

  it.each(['pearls & salt?', '#pearls/salt%', '“Pearls”, (salt)'])(
    'receives the query %s intact',
    async (queryText) => {
      await openResult(queryText, /belong to the league/);

      expect(getHighlights()).toEqual(['Pearls', 'salt']);
    },
  );

  it('does not highlight the next section', async () => {
    await openResult('tellers', /count the shells/);

    await pressButton('Next section');

    expect(screen.getByText(/^The tellers announce/)).toBeOnTheScreen();
    expect(getHighlights()).toEqual([]);
  });

  it('is pushed over the Reader in which the search started', async () => {
    const app = await renderApp('/reader/III-1');
    await selectMoreAction('Search');
    await enterQuery('salt');

    await pressButton(/belong to the league/);
    expect(app.getPathname()).toBe('/reader/XII-1');

    await pressButton('Back');
    expect(app.getPathname()).toBe('/reader/III-1');
  });
});
