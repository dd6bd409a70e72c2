import { screen } from '@testing-library/react-native';

import { MemoryUserStore } from '../fakes/MemoryUserStore';
import { createNoteValues } from '../store/storeHelpers';
import { advanceTime, pressButton } from '../support/events';
import { enterNote, getNoteField, readStoredNotes } from '../support/notes';
import { SAVE_ERROR_MESSAGE } from '../support/queries';
import { renderApp, restartApp, type RenderedApp } from '../support/renderApp';

const MERGED_BODY = 'Earlier note\n\nTyped text';

async function typeOverUnreadableNote() {
  const userStore = new MemoryUserStore(createNoteValues({ 'III-1': 'Earlier note' }));
  userStore.failReads('note:III-1');
  const app = await renderApp('/note/III-1', { userStore });
  await enterNote('Typed text');
  return app;
}

async function saveAfterRecovery(app: RenderedApp) {
  app.userStore.clearFailures();
  await pressButton('Save');
  return app;
}

async function restartWithDraft(app: RenderedApp) {
  await advanceTime(300);
  return restartApp(app, '/note/III-1');
}

describe('while the earlier note is unreadable', () => {
  it('shows a notice', async () => {
    await typeOverUnreadableNote();

    expect(
      screen.getByText('An earlier note for this section couldn’t be read.'),
    ).toBeOnTheScreen();
  });

  it('refuses to save, and keeps both texts', async () => {
    const app = await typeOverUnreadableNote();

    await pressButton('Save');
    app.userStore.clearFailures();

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('Typed text');
    expect(await readStoredNotes(app)).toEqual({ 'III-1': 'Earlier note' });
  });
});

describe.each([
  ['on Save', saveAfterRecovery],
  ['after a restart with a draft', restartWithDraft],
])('when the earlier note is readable again %s', (_description, triggerMerge) => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await triggerMerge(await typeOverUnreadableNote());
  });

  it('shows it above the typed text, with a notice', () => {
    expect(getNoteField()).toHaveProp('value', MERGED_BODY);
    expect(screen.getByText(/^This section already had a note/)).toBeOnTheScreen();
  });

  it('stores both texts on the next Save', async () => {
    await pressButton('Save');

    expect(await readStoredNotes(app)).toEqual({ 'III-1': MERGED_BODY });
  });

  it('keeps the earlier note on Discard', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await readStoredNotes(app)).toEqual({ 'III-1': 'Earlier note' });
  });

  it('does not merge it again into an edited draft', async () => {
    await enterNote('Rewritten');

    await restartWithDraft(app);

    expect(getNoteField()).toHaveDisplayValue('Rewritten');
  });
});
