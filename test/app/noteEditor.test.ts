import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { advanceTime, changeAppState, pressButton, pressSystemBack } from '../support/events';
import {
  enterNote,
  getNoteField,
  readStoredNotes,
  renderNoteEditor,
  saveNote,
} from '../support/notes';
import { findClosest, getButton, getHeading } from '../support/queries';
import { restartApp } from '../support/renderApp';

const DRAFT_NOTICE = 'Your unsaved draft was restored.';

/** The event that react-native-screens emits when iOS blocks the swipe-down of a modal. */
function swipeModalDown() {
  return fireEvent(getNoteField(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

describe('saving', () => {
  it('edits the existing note from its card in the Reader', async () => {
    const app = await renderNoteEditor('Notice');
    await pressButton('Cancel');

    await pressButton(/^Your note/);
    await userEvent.type(getNoteField(), ' first');
    await pressButton('Save');

    expect(await readStoredNotes(app)).toEqual({ 'III-1': 'Notice first' });
  });

  it.each([0, 500])('saves and closes once on a double tap, with %i ms writes', async (delayMs) => {
    const app = await renderNoteEditor();
    const setValue = jest.spyOn(app.userStore, 'set');
    app.userStore.delayWrites(delayMs);
    await enterNote('Notice');

    const saveButton = getButton('Save');
    await userEvent.press(saveButton);
    await userEvent.press(saveButton);
    await advanceTime(2000);

    expect(setValue.mock.calls.filter(([key]) => key === 'note:III-1')).toHaveLength(1);
    expect(app.getPathname()).toBe('/reader/III-1');
  });

  it('closes without storing a blank note', async () => {
    const app = await renderNoteEditor();

    await saveNote(' \n ');

    expect(app.getPathname()).toBe('/reader/III-1');
    expect(await readStoredNotes(app)).toEqual({});
  });

  it.each([
    ['Delete', {}],
    ['Cancel', { 'III-1': 'Notice' }],
  ])('asks before a blank body replaces a note, and obeys "%s"', async (label, expectedNotes) => {
    const app = await renderNoteEditor('Notice');

    await saveNote('  ');
    expect(getHeading('Delete this note?')).toBeOnTheScreen();
    await pressButton(label);

    expect(await readStoredNotes(app)).toEqual(expectedNotes);
  });
});

it('pads the area under the counter by the height of the keyboard', async () => {
  await renderNoteEditor();
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

  const paddedArea = findClosest(
    screen.getByText('0 / 5,000'),
    ({ style }) => StyleSheet.flatten(style)?.paddingBottom,
  );
  expect(paddedArea).toHaveStyle({ paddingBottom: 300 });
});

describe('length limit', () => {
  it('keeps an over-long paste, shows the excess and disables Save', async () => {
    await renderNoteEditor();

    await enterNote('a'.repeat(5012));

    expect(getNoteField().props.value).toHaveLength(5012);
    expect(screen.getByText('5,012 / 5,000 · 12 over')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves once the note fits, counting an emoji as one character', async () => {
    const app = await renderNoteEditor();
    await enterNote('📚'.repeat(5001));

    await saveNote('📚'.repeat(5000));

    expect(await readStoredNotes(app)).toEqual({ 'III-1': '📚'.repeat(5000) });
  });
});

describe('discard guard', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the system back button', pressSystemBack],
    ['a swipe down', swipeModalDown],
  ])('asks before %s drops changes', async (_description, leaveEditor) => {
    const app = await renderNoteEditor();
    await enterNote('Unsaved');

    await leaveEditor(app);

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/note/III-1');
  });

  it('keeps the text on "Keep editing"', async () => {
    await renderNoteEditor();
    await enterNote('Unsaved');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getNoteField()).toHaveDisplayValue('Unsaved');
  });

  it('returns to the saved note on "Discard"', async () => {
    await renderNoteEditor('Notice');
    await enterNote('Unsaved');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getButton(/^Your note.*Notice$/)).toBeOnTheScreen();
  });

  it('does not ask when the text equals the saved note again', async () => {
    const app = await renderNoteEditor('Notice');
    await enterNote('Unsaved');
    await enterNote('Notice');

    await pressButton('Cancel');

    expect(app.getPathname()).toBe('/reader/III-1');
  });
});

describe('draft', () => {
  async function renderEditorWithDraft() {
    const app = await renderNoteEditor('Notice');
    await enterNote('Notice and hear');
    await advanceTime(300);
    return app;
  }

  it('is restored, with a notice, after the system ends the app', async () => {
    const app = await renderEditorWithDraft();

    await restartApp(app, '/note/III-1');

    expect(getNoteField()).toHaveDisplayValue('Notice and hear');
    expect(screen.getByText(DRAFT_NOTICE)).toBeOnTheScreen();
  });

  it('is written at once when the app goes to the background', async () => {
    const app = await renderNoteEditor();
    await enterNote('Last keystroke');

    await changeAppState('background');
    await restartApp(app, '/note/III-1');

    expect(getNoteField()).toHaveDisplayValue('Last keystroke');
  });

  it.each([
    [['Save'], 'Notice and hear'],
    [['Cancel', 'Discard'], 'Notice'],
    [['Delete', 'Delete'], ''],
  ])('is cleared by %j', async (labels, expectedBody) => {
    const app = await renderEditorWithDraft();

    for (const label of labels) await pressButton(label);
    await restartApp(app, '/note/III-1');

    expect(getNoteField()).toHaveDisplayValue(expectedBody);
    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('keeps text that is typed while a slow save is in progress', async () => {
    const app = await renderNoteEditor();
    app.userStore.delayWrites(1000);
    await saveNote('Notice');

    await userEvent.type(getNoteField(), ' first');
    await advanceTime(10_000);
    await restartApp(app, '/note/III-1');

    expect(getNoteField()).toHaveDisplayValue('Notice first');
  });
});
