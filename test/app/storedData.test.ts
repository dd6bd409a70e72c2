import { screen } from '@testing-library/react-native';

import { MemoryUserStore } from '../fakes/MemoryUserStore';
import userDataV1 from '../fixtures/userDataV1.json';
import {
  createNoteValues,
  createPins,
  getRecoveryValues,
  serializeData,
} from '../store/storeHelpers';
import { pressButton, pressRadio, pressTab } from '../support/events';
import { getNoteField, openNoteEditor, renderNoteEditor, saveNote } from '../support/notes';
import { getButton, getListedCitations, getTexts, SAVE_ERROR_MESSAGE } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { renderSearchPanel } from '../support/search';

describe('a failed read at start-up', () => {
  it.each([
    ['one note', (userStore: MemoryUserStore) => userStore.failNextRead('note:V-1')],
    ['the key list', (userStore: MemoryUserStore) => userStore.failNextListKeys()],
  ])('of %s loses none of three notes when a fourth is saved', async (_subject, injectFailure) => {
    const userStore = new MemoryUserStore(
      createNoteValues({ 'IV-1': 'Note 1', 'V-1': 'Note 2', 'X-1': 'Note 3' }),
    );
    injectFailure(userStore);
    const app = await renderApp('/note/III-1', { userStore });

    await saveNote('Note 4');
    await restartApp(app, '/pinned');
    await pressTab('Notes');

    expect(getTexts(/^Note \d$/).sort()).toEqual(['Note 1', 'Note 2', 'Note 3', 'Note 4']);
  });
});

describe.each([
  ['truncated', '{"version":1,"data":{"note":{"body":"Half a no'],
  ['malformed', serializeData({ note: { body: 7 } })],
])('a %s note', (_description, corruptValue) => {
  const storedValues = { ...createNoteValues({ 'V-1': 'Intact' }), 'note:III-1': corruptValue };

  it('is reported at start-up, and the other notes are listed', async () => {
    await renderApp('/', { storedValues });
    expect(screen.getByText("Some notes couldn't be read")).toBeOnTheScreen();

    await pressTab('Pinned');
    await pressTab('Notes');

    expect(getListedCitations()).toEqual(['Art. V, Sec. 1']);
  });

  it('keeps its original bytes after the next save', async () => {
    const app = await renderApp('/note/III-1', { storedValues });

    await saveNote('Replacement');

    expect(screen.getByText('Note saved')).toBeOnTheScreen();
    expect(getRecoveryValues(app.userStore, 'note:III-1')).toEqual([corruptValue]);
  });
});

describe('a pins list with one invalid record', () => {
  const pins = serializeData([...createPins(['X-1', 'V-1']), { sectionId: 7 }]);

  it('is reported, and the valid pins are listed', async () => {
    await renderApp('/pinned', { storedValues: { pins } });

    expect(screen.getByText(/^Some pins couldn't be read\. Nothing was deleted/)).toBeOnTheScreen();
    expect(getListedCitations()).toEqual(['Art. X, Sec. 1', 'Art. V, Sec. 1']);
  });

  it('keeps its original bytes after the next pin', async () => {
    const app = await renderApp('/reader/III-1', { storedValues: { pins } });

    await pressButton('Pin section');

    expect(getRecoveryValues(app.userStore, 'pins')).toEqual([pins]);
  });
});

describe('a value with a newer version', () => {
  const newerValue = '{"version":2,"data":{"format":"unknown"}}';

  it.each([
    ['note:III-1', '/note/III-1', () => saveNote('Replacement')],
    ['pins', '/reader/III-1', () => pressButton('Pin section')],
    ['settings', '/settings', () => pressRadio('Dark')],
  ])('in "%s" is unchanged by a save, which shows the toast', async (key, url, changeData) => {
    const app = await renderApp(url, { storedValues: { [key]: newerValue } });

    await changeData();

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(app.userStore.values.get(key)).toBe(newerValue);
  });
});

it('shows a note with ñ, §, emoji, markup and line breaks identically after a restart', async () => {
  const body = '  Señor Peña, § 1 ⚖️👩🏽‍⚖️\n\n<b>bold</b> **stars** &amp; "quotes" \\n\n';
  const app = await renderNoteEditor();
  await saveNote(body);

  await restartApp(app, '/reader/III-1');
  expect(screen.getByText(/Señor/).children).toEqual([body]);

  await openNoteEditor();
  expect(getNoteField()).toHaveProp('value', body);
});

describe('format version 1', () => {
  const options = { storedValues: userDataV1 };

  it('restores the reading position', async () => {
    await renderApp('/', options);

    expect(getButton(/^Continue reading, Art\. VIII, Sec\. 2,.* 60% read$/)).toBeOnTheScreen();
  });

  it('restores the settings', async () => {
    await renderApp('/settings', options);

    for (const name of ['Large', 'Sans-serif', 'Sepia', 'Dark']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  it.each([
    ['Pinned', ['Art. IX-C, Sec. 2', 'Art. III, Sec. 1']],
    ['Notes', ['Art. III, Sec. 1', 'Detached']],
    ['Recent', ['Art. VIII, Sec. 2', 'Preamble']],
  ])('restores the %s list', async (segmentName, expectedRows) => {
    await renderApp('/pinned', options);

    await pressTab(segmentName);

    expect(getTexts(/^(Art\.|Detached|Preamble)/)).toEqual(expectedRows);
  });

  it('restores the recent searches', async () => {
    await renderSearchPanel(userDataV1);

    expect(getTexts(/^(due process|pearls)$/)).toEqual(['due process', 'pearls']);
  });

  it('restores a draft', async () => {
    await renderApp('/note/V-1', options);

    expect(getNoteField()).toHaveDisplayValue('An unsaved draft');
  });
});
