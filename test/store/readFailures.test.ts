import { UnseenNoteError } from '@/store/notes/UnseenNoteError';

import {
  createNoteValues,
  createPinValues,
  createTestStore,
  getNoteBodies,
  getPinnedIds,
  startStore,
} from './storeHelpers';
import { MemoryUserStore } from '../fakes/MemoryUserStore';

const NOTE_BODIES = { I: 'one', 'II-1': 'two', 'III-1': 'three' };
let userStore: MemoryUserStore;

beforeEach(() => {
  userStore = new MemoryUserStore({
    ...createNoteValues(NOTE_BODIES),
    ...createPinValues(['I', 'V-1']),
  });
});

function startAfterFailedRead(key: string) {
  userStore.failNextRead(key);
  return startStore(userStore);
}

describe('a note whose read fails at start', () => {
  it('counts as unreadable while the other notes load', async () => {
    const store = await startAfterFailedRead('note:I');
    expect(getNoteBodies(store)).toEqual({ 'II-1': 'two', 'III-1': 'three' });
    expect(store.state.getState().unreadableNoteCount).toBe(1);
  });

  it('survives the save of a fourth note', async () => {
    const { actions } = await startAfterFailedRead('note:I');
    await actions.saveNote('V-1', 'four');
    expect(getNoteBodies(await startStore(userStore))).toEqual({ ...NOTE_BODIES, 'V-1': 'four' });
  });

  it('is not replaced or deleted by repeated attempts', async () => {
    const { actions } = await startAfterFailedRead('note:I');
    await expect(actions.saveNote('I', 'typed')).rejects.toThrow(UnseenNoteError);
    await expect(actions.saveNote('I', 'typed')).rejects.toThrow(UnseenNoteError);
    await expect(actions.deleteNote('I')).rejects.toThrow(UnseenNoteError);
    expect(getNoteBodies(await startStore(userStore))).toEqual(NOTE_BODIES);
  });

  it('enters the state when a refused save reads it', async () => {
    const store = await startAfterFailedRead('note:I');
    await Promise.allSettled([store.actions.saveNote('I', 'typed')]);
    expect(getNoteBodies(store)).toEqual(NOTE_BODIES);
    expect(store.state.getState().unreadableNoteCount).toBe(0);
  });

  it('reaches the editor with the refused body as its draft', async () => {
    const { actions } = await startAfterFailedRead('note:I');
    await Promise.allSettled([actions.saveNote('I', 'typed')]);
    expect(await actions.loadNoteEditorData('I')).toMatchObject({
      note: { body: 'one' },
      draft: { body: 'typed' },
    });
  });

  it('can be replaced once the editor has loaded it', async () => {
    const { actions } = await startAfterFailedRead('note:I');
    await Promise.allSettled([actions.saveNote('I', 'typed'), actions.loadNoteEditorData('I')]);
    await actions.saveNote('I', 'merged');
    expect(getNoteBodies(await startStore(userStore)).I).toBe('merged');
  });
});

describe('a note whose read fails in the editor', () => {
  it('is not replaced after start-up loads it behind the empty editor', async () => {
    const { actions } = createTestStore(userStore);
    userStore.failNextRead('note:I');
    await actions.loadNoteEditorData('I');
    await actions.loadUserData();
    await expect(actions.saveNote('I', 'typed')).rejects.toThrow(UnseenNoteError);
  });

  it('is returned from the state when start-up read it', async () => {
    const { actions } = await startStore(userStore);
    userStore.failReads();
    expect(await actions.loadNoteEditorData('I')).toMatchObject({
      note: { body: 'one' },
      hasUnreadableData: true,
    });
  });
});

describe('a read that keeps failing', () => {
  it('refuses every change to that key', async () => {
    const initialValues = new Map(userStore.values);
    userStore.failReads();
    const { actions } = await startStore(userStore);
    await expect(actions.saveNote('I', 'typed')).rejects.toThrow('"note:I": reading it failed');
    await expect(actions.deleteNote('I')).rejects.toThrow('"note:I": reading it failed');
    await expect(actions.togglePin('X-1')).rejects.toThrow('"pins": reading it failed');
    await expect(actions.deleteAllNotesAndPins()).rejects.toThrow('reading it failed');
    expect(userStore.values).toEqual(initialValues);
  });
});

describe('a listKeys failure at start', () => {
  beforeEach(() => userStore.failNextListKeys());

  it('is reported as unreadable notes', async () => {
    const { state } = await startStore(userStore);
    expect(state.getState()).toMatchObject({ hasLoadedNotes: true, unreadableNoteCount: 1 });
  });

  it('stays reported after another note is saved', async () => {
    const { actions, state } = await startStore(userStore);
    await actions.saveNote('V-1', 'four');
    expect(state.getState().unreadableNoteCount).toBe(1);
  });

  it('does not let a save replace an unlisted note', async () => {
    const { actions } = await startStore(userStore);
    await expect(actions.saveNote('I', 'typed')).rejects.toThrow(UnseenNoteError);
  });
});

describe('pins whose read fails at start', () => {
  it('are reported as unreadable', async () => {
    const { state } = await startAfterFailedRead('pins');
    expect(state.getState()).toMatchObject({ pins: [], hasUnreadablePins: true });
  });

  it('return with the next pin', async () => {
    const store = await startAfterFailedRead('pins');
    await store.actions.togglePin('X-1');
    expect(getPinnedIds(store)).toEqual(['X-1', 'I', 'V-1']);
    expect(store.state.getState().hasUnreadablePins).toBe(false);
  });

  it('are not removed by toggling a section that shows as unpinned', async () => {
    const store = await startAfterFailedRead('pins');
    expect(await store.actions.togglePin('V-1')).toBe(true);
    expect(getPinnedIds(store)).toEqual(['I', 'V-1']);
  });
});

it('keeps the other settings when one changes after a failed read', async () => {
  await (await startStore(userStore)).actions.updateSettings({ font: 'sans' });
  const { actions, state } = await startAfterFailedRead('settings');
  await actions.updateSettings({ theme: 'dark' });
  expect(state.getState().settings).toMatchObject({ font: 'sans', theme: 'dark' });
});
