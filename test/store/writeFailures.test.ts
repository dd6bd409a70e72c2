import type { UserDataActions } from '@/types/userDataStore';

import {
  createDraftValues,
  createNoteValues,
  createPinValues,
  getNoteBodies,
  startStore,
  startStoreWithValues,
} from './storeHelpers';

const ACTIONS: Record<string, (actions: UserDataActions) => Promise<unknown>> = {
  'saveNote on a new note': (actions) => actions.saveNote('V-1', 'new'),
  'saveNote on a stored note': (actions) => actions.saveNote('I', 'new'),
  deleteNote: (actions) => actions.deleteNote('I'),
  saveDraft: (actions) => actions.saveDraft('I', 'new'),
  discardDraft: (actions) => actions.discardDraft('I'),
  togglePin: (actions) => actions.togglePin('V-1'),
  removePin: (actions) => actions.removePin('I'),
  updateSettings: (actions) => actions.updateSettings({ theme: 'dark' }),
  recordRecentRead: (actions) => actions.recordRecentRead('I'),
  saveReadingPosition: (actions) => actions.saveReadingPosition('I', 0.5),
  recordRecentSearch: (actions) => actions.recordRecentSearch('bail', 'all'),
};

it.each(Object.entries(ACTIONS))(
  '%s rejects on a failed write, and changes neither the state nor storage',
  async (_name, runAction) => {
    const values = {
      ...createNoteValues({ I: 'old' }),
      ...createDraftValues('I', 'typed'),
      ...createPinValues(['I']),
    };
    const { actions, state, userStore } = await startStoreWithValues(values);
    await actions.loadNoteEditorData('I');
    const previousState = state.getState();
    userStore.failNextWrite();

    await expect(runAction(actions)).rejects.toThrow('Simulated write failure');

    expect(state.getState()).toBe(previousState);
    expect(Object.fromEntries(userStore.values)).toEqual(values);
  },
);

it('runs a save that is queued behind a failed one', async () => {
  const { actions, userStore } = await startStore();
  userStore.failNextWrite();
  await Promise.allSettled([actions.saveNote('I', 'first'), actions.saveNote('I', 'second')]);
  expect(getNoteBodies(await startStore(userStore))).toEqual({ I: 'second' });
});
