import type { UserDataActions } from '@/types/userDataStore';

import {
  createDraftValues,
  createNoteValues,
  getNoteBodies,
  getRecoveryValues,
  getStoredKeys,
  startStore,
  startStoreWithValues,
} from './storeHelpers';
import type { MemoryUserStore } from '../fakes/MemoryUserStore';

const DRAFT_VALUES = createDraftValues('I', 'unseen');

const saveNote = (actions: UserDataActions) => actions.saveNote('I', 'saved');
const deleteNote = (actions: UserDataActions) => actions.deleteNote('I');
const saveDraft = (actions: UserDataActions) => actions.saveDraft('I', 'typed');
const discardDraft = (actions: UserDataActions) => actions.discardDraft('I');

async function getDraftBodyAfterRestart(userStore: MemoryUserStore) {
  const { actions } = await startStore(userStore);
  return (await actions.loadNoteEditorData('I')).draft?.body ?? null;
}

async function startWithUnremovableDraft() {
  const store = await startStoreWithValues(createNoteValues({ I: 'old' }));
  await saveDraft(store.actions);
  store.userStore.failWrites('draft:I');
  return store;
}

afterEach(() => jest.useRealTimers());

it.each([
  ['an empty', ''],
  ['an over-long', 'x'.repeat(9000)],
])('offers %s draft after a restart', async (_description, body) => {
  const { actions, userStore } = await startStoreWithValues(createNoteValues({ I: 'old' }));
  await actions.saveDraft('I', body);
  expect(await getDraftBodyAfterRestart(userStore)).toBe(body);
});

it('does not offer a stored draft that equals the note', async () => {
  const values = { ...createNoteValues({ I: 'same' }), ...createDraftValues('I', 'same') };
  const { actions } = await startStoreWithValues(values);
  expect((await actions.loadNoteEditorData('I')).draft).toBeNull();
});

it('stores no draft of a body whose save is in progress', async () => {
  const { actions, userStore } = await startStore();
  await Promise.all([actions.saveNote('I', 'same'), actions.saveDraft('I', 'same')]);
  expect(getStoredKeys(userStore)).toEqual(['note:I']);
});

it.each([
  ['saveNote', saveNote, ['note:I']],
  ['deleteNote', deleteNote, []],
  ['discardDraft', discardDraft, []],
])('%s clears a draft whose writes are still queued', async (_name, runAction, expectedKeys) => {
  const { actions, userStore } = await startStore();
  userStore.delayWrites(20, 10, 0);
  await Promise.all([saveDraft(actions), saveDraft(actions), runAction(actions)]);
  expect(getStoredKeys(userStore)).toEqual(expectedKeys);
});

describe('a draft that cannot be removed', () => {
  it.each([
    ['saveNote', [saveNote], { I: 'saved' }],
    ['deleteNote', [deleteNote], {}],
    ['saveNote and deleteNote', [saveNote, deleteNote], {}],
  ])('is not offered after a successful %s', async (_name, steps, expectedBodies) => {
    const { actions, userStore } = await startWithUnremovableDraft();
    for (const runAction of steps) await runAction(actions);
    expect(getNoteBodies(await startStore(userStore))).toEqual(expectedBodies);
    expect(await getDraftBodyAfterRestart(userStore)).toBeNull();
  });

  it('stays stale when the note is deleted after a restart', async () => {
    const { actions, userStore } = await startWithUnremovableDraft();
    await saveNote(actions);
    await deleteNote((await startStore(userStore)).actions);
    expect(await getDraftBodyAfterRestart(userStore)).toBeNull();
  });

  it('does not make the deleted note count as stored or unreadable', async () => {
    const store = await startWithUnremovableDraft();
    await deleteNote(store.actions);
    const { actions, state } = await startStore(store.userStore);
    expect((await actions.countStoredData()).noteCount).toBe(0);
    expect(state.getState().unreadableNoteCount).toBe(0);
  });

  it('does not hide a later draft that is written after the clock moves back', async () => {
    const { actions, userStore } = await startWithUnremovableDraft();
    await saveNote(actions);
    userStore.clearFailures();
    jest.useFakeTimers({ now: 0 });
    await saveDraft(actions);
    expect(await getDraftBodyAfterRestart(userStore)).toBe('typed');
  });
});

describe('a draft that the editor could not read', () => {
  it.each(Object.entries({ saveNote, deleteNote, saveDraft, discardDraft }))(
    'gets a recovery copy before %s changes it',
    async (_name, runAction) => {
      const { actions, userStore } = await startStoreWithValues(DRAFT_VALUES);
      userStore.failNextRead('draft:I');
      expect((await actions.loadNoteEditorData('I')).hasUnreadableData).toBe(true);
      await runAction(actions);
      expect(getRecoveryValues(userStore, 'draft:I')).toEqual([DRAFT_VALUES['draft:I']]);
    },
  );

  it.each([
    ['its reads fail', (userStore: MemoryUserStore) => userStore.failReads('draft:I')],
    ['its recovery copy fails', (userStore: MemoryUserStore) => userStore.failWrites(/^recovery/)],
  ])('survives a successful save while %s', async (_description, injectFailure) => {
    const { actions, userStore } = await startStoreWithValues(DRAFT_VALUES);
    injectFailure(userStore);
    await saveNote(actions);
    userStore.clearFailures();
    expect(await getDraftBodyAfterRestart(userStore)).toBe('unseen');
  });

  it('does not block a save when it has a newer version', async () => {
    const store = await startStoreWithValues({ 'draft:I': '{"version":2}' });
    await saveNote(store.actions);
    expect(getNoteBodies(store)).toEqual({ I: 'saved' });
    expect(store.userStore.values.get('draft:I')).toBe('{"version":2}');
  });
});

it('makes no recovery copy of a draft that the editor loaded', async () => {
  const { actions, userStore } = await startStoreWithValues(DRAFT_VALUES);
  await actions.loadNoteEditorData('I');
  await discardDraft(actions);
  expect(getStoredKeys(userStore)).toEqual([]);
});
