import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressRadio } from '../support/events';
import {
  deleteNote,
  getNoteField,
  readStoredNotes,
  renderNoteEditor,
  saveNote,
} from '../support/notes';
import { getButton, getListedCitations, SAVE_ERROR_MESSAGE } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';

describe('a failed write', () => {
  it.each([
    ['saving', () => saveNote('Revised'), 'Revised'],
    ['deleting', deleteNote, 'Original'],
  ])(
    'on %s a note keeps the editor text and the stored note',
    async (_action, changeNote, expectedBody) => {
      const app = await renderNoteEditor('Original');
      app.userStore.failNextWrite('note:III-1');

      await changeNote();

      expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
      expect(getNoteField()).toHaveDisplayValue(expectedBody);
      expect(await readStoredNotes(app)).toEqual({ 'III-1': 'Original' });
    },
  );

  it('does not prevent the next Save', async () => {
    const app = await renderNoteEditor();
    app.userStore.failNextWrite('note:III-1');
    await saveNote('Second attempt');

    await pressButton('Save');

    expect(getButton(/^Your note.*Second attempt$/)).toBeOnTheScreen();
  });

  it('on pinning leaves the section unpinned', async () => {
    const app = await renderApp('/reader/III-1');
    app.userStore.failNextWrite('pins');

    await pressButton('Pin section');

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Pin section')).toBeOnTheScreen();
    expect(app.userStore.values.has('pins')).toBe(false);
  });

  it('on changing a setting keeps the previous value', async () => {
    const app = await renderApp('/settings');
    app.userStore.failNextWrite('settings');

    await pressRadio('Sepia');

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Paper' })).toBeChecked();
    expect(app.userStore.values.has('settings')).toBe(false);
  });
});

describe('slow writes', () => {
  it('do not show a pin before it is stored', async () => {
    const app = await renderApp('/reader/III-1');
    app.userStore.delayWrites(1000);

    await pressButton('Pin section');
    expect(getButton('Pin section')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getButton('Unpin section')).toBeOnTheScreen();
  });

  it('keep three quick pins after a restart', async () => {
    const app = await renderApp('/reader/III-1');
    app.userStore.delayWrites(5000, 2000, 100);

    for (let pinCount = 0; pinCount < 3; pinCount++) {
      await pressButton('Pin section');
      await pressButton('Next section');
    }
    await advanceTime(10_000);
    await restartApp(app, '/pinned');

    expect(getListedCitations()).toEqual([
      'Art. III, Sec. 3',
      'Art. III, Sec. 2',
      'Art. III, Sec. 1',
    ]);
  });
});
