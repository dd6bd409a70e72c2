import { fireEvent, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import userDataV1 from '../fixtures/userDataV1.json';
import { pressButton, pressSystemBack, replaceText } from '../support/events';
import { enterNote } from '../support/notes';
import { findClosest, getButton } from '../support/queries';
import { openParagraphMenu, selectMoreAction } from '../support/reader';
import { renderApp } from '../support/renderApp';
import { enterQuery, renderSearchPanel } from '../support/search';

/** Ignores `aria-modal` siblings, which the library's queries honour but a phone does not. */
function hasHiddenAncestor(element: TestInstance) {
  return findClosest(element, (props) => props['aria-hidden']) !== null;
}

describe('announcements', () => {
  it('announces the results of a second query that has the same summary', async () => {
    const app = await renderSearchPanel();

    await enterQuery('xyzq');
    await enterQuery('qzyx');

    expect(app.screenReader.announcements).toEqual(['No matches', 'No matches']);
  });

  it.each([
    ['Pinned Art. X, Sec. 1', '/reader/X-1', () => pressButton('Pin section')],
    ['Citation copied', '/reader/X-1', () => selectMoreAction(/^Copy citation/)],
    ['1 topic', '/topics', () => replaceText('Filter topics', 'Suffr')],
    ['The note is too long to save', '/note/IV-1', () => enterNote('a'.repeat(5001))],
    ['Clear 2 recent searches?', '/settings', () => pressButton('Clear search history')],
  ])('include "%s" once', async (message, url, performAction) => {
    const app = await renderApp(url, { storedValues: userDataV1 });

    await performAction();

    expect(app.screenReader.announcements).toEqual([message]);
  });

  it.each([
    ['"due process"', '2 sections in the text'],
    ['art 3 sec 1', '1 citation'],
    ['xyzq', 'No matches'],
  ])('summarize the results of %s as "%s"', async (queryText, message) => {
    const app = await renderSearchPanel();

    await enterQuery(queryText);

    expect(app.screenReader.announcements).toEqual([message]);
  });
});

describe.each([
  ['Search panel', '/', /^Preamble/, () => pressButton('Search')],
  ['Search panel', '/reader/X-1', 'Back', () => selectMoreAction('Search')],
  ['Section menu', '/reader/X-1', 'Back', () => pressButton('More actions')],
  ['Paragraph menu', '/reader/X-1', 'Back', () => openParagraphMenu(0)],
  [
    'Clear 2 recent searches?',
    '/settings',
    'About Batayan',
    () => pressButton('Clear search history'),
  ],
  ['Delete this note?', '/note/III-1', 'Save', () => pressButton('Delete')],
])('"%s" over %s', (dialogLabel, url, backgroundButtonName, openDialog) => {
  async function renderDialog() {
    const app = await renderApp(url, { storedValues: userDataV1 });
    const backgroundButton = getButton(backgroundButtonName);
    await openDialog();
    return { app, backgroundButton };
  }

  it('hides the content behind it until the escape gesture closes it', async () => {
    const { backgroundButton } = await renderDialog();
    expect(hasHiddenAncestor(backgroundButton)).toBe(true);

    await fireEvent(screen.getByLabelText(dialogLabel), 'accessibilityEscape');

    expect(backgroundButton).toBeVisible();
  });

  it('closes on the system back button, without leaving the screen', async () => {
    const { app, backgroundButton } = await renderDialog();

    await pressSystemBack(app);

    expect(screen.queryByLabelText(dialogLabel)).toBeNull();
    expect(backgroundButton).toBeVisible();
  });
});
