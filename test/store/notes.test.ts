import {
  TIMESTAMP,
  createNoteValues,
  getNoteBodies,
  getStoredKeys,
  startStore,
  startStoreWithValues,
} from './storeHelpers';
import { MemoryUserStore } from '../fakes/MemoryUserStore';

afterEach(() => jest.useRealTimers());

describe('saveNote', () => {
  it.each([
    ['ñ, §, emoji, markup and line breaks', 'Señor § 1 ⚖️🇵🇭\r\n<b>"x"</b> &amp; **y**\n\\n'],
    ['surrounding whitespace', '\n  indented\t \n'],
    ['a combining mark, a null character and a lone surrogate', 'n\u0303 \u0000 \ud83d'],
    ['5,000 emoji', '😀'.repeat(5000)],
  ])('returns a body with %s unchanged after a restart', async (_description, body) => {
    const { actions, userStore } = await startStore();
    await actions.saveNote('III-1', body);
    expect(getNoteBodies(await startStore(userStore))).toEqual({ 'III-1': body });
  });

  it.each([
    ['an empty', '', 'Note body is blank'],
    ['a whitespace-only', ' \n\t\u00a0', 'Note body is blank'],
    ['an over-long', 'x'.repeat(5001), 'Note body has 5001 characters; the maximum is 5000'],
  ])('rejects %s body and keeps the stored note', async (_description, body, message) => {
    const { actions, userStore } = await startStoreWithValues(createNoteValues({ I: 'old' }));
    await expect(actions.saveNote('I', body)).rejects.toThrow(message);
    expect(getNoteBodies(await startStore(userStore))).toEqual({ I: 'old' });
  });

  it('keeps id and createdAt when it edits a note', async () => {
    jest.useFakeTimers({ now: new Date('2026-04-02T00:00:00.000Z') });
    const { actions, state } = await startStoreWithValues(createNoteValues({ I: 'old' }));
    await actions.saveNote('I', 'new');
    expect(state.getState().notes.get('I')).toEqual({
      id: 'note-I',
      sectionId: 'I',
      body: 'new',
      createdAt: TIMESTAMP,
      updatedAt: '2026-04-02T00:00:00.000Z',
    });
  });

  it('stores the later of two concurrent saves when the first write is slower', async () => {
    const { actions, userStore } = await startStore();
    userStore.delayWrites(20, 1);
    await Promise.all([actions.saveNote('I', 'first'), actions.saveNote('I', 'second')]);
    expect(getNoteBodies(await startStore(userStore))).toEqual({ I: 'second' });
  });

  it('changes the state only after the write completes', async () => {
    jest.useFakeTimers();
    const userStore = new MemoryUserStore();
    userStore.delayWrites(100);
    const store = await startStore(userStore);
    const pendingSave = store.actions.saveNote('I', 'text');
    await jest.advanceTimersByTimeAsync(99);
    expect(getNoteBodies(store)).toEqual({});
    await jest.advanceTimersByTimeAsync(1);
    await pendingSave;
    expect(getNoteBodies(store)).toEqual({ I: 'text' });
  });
});

describe('deleteNote', () => {
  it('removes only that note from the state and storage', async () => {
    const store = await startStoreWithValues(createNoteValues({ I: 'one', 'V-1': 'two' }));
    await store.actions.deleteNote('I');
    expect(getNoteBodies(store)).toEqual({ 'V-1': 'two' });
    expect(getStoredKeys(store.userStore)).toEqual(['note:V-1']);
  });
});

describe('loadNoteEditorData', () => {
  it('returns no data for a section without a note', async () => {
    const { actions } = await startStore();
    expect(await actions.loadNoteEditorData('I')).toEqual({
      note: null,
      draft: null,
      hasUnreadableData: false,
    });
  });

  it('returns a stored note that is longer than the cap', async () => {
    const { actions } = await startStoreWithValues(createNoteValues({ I: 'x'.repeat(6000) }));
    expect((await actions.loadNoteEditorData('I')).note?.body).toHaveLength(6000);
  });
});
