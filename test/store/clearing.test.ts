import {
  getNoteBodies,
  getPinnedIds,
  getStoredKeys,
  startStore,
  startStoreWithValues,
} from './storeHelpers';
import userDataV1 from '../fixtures/userDataV1.json';

const VALUES = {
  ...userDataV1,
  'note:I': '{corrupt',
  'recovery:note:I:1': '{',
  'recovery:draft:I:2': '{',
  'recovery:pins:3': '{',
  'recovery:recentReads:4': '{',
  'recovery:recentSearches:5': '{',
  'recovery:settings:6': '{',
};

const NOTE_AND_PIN_KEYS = [
  'draft:V-1',
  'draft:X-1',
  'note:I',
  'note:III-1',
  'note:X-1',
  'note:XX-9',
  'pins',
  'recovery:draft:I:2',
  'recovery:note:I:1',
  'recovery:pins:3',
];

describe('countStoredData', () => {
  it('includes unreadable notes and unknown sections', async () => {
    const { actions, userStore } = await startStoreWithValues(VALUES);
    userStore.failReads('note:III-1');
    expect(await actions.countStoredData()).toEqual({
      noteCount: 3,
      draftCount: 2,
      recoveryCopyCount: 3,
      pinCount: 3,
      recentReadCount: 3,
      recentSearchCount: 2,
    });
  });

  it('rejects when a list cannot be read', async () => {
    const { actions, userStore } = await startStoreWithValues(VALUES);
    userStore.failNextRead('pins');
    await expect(actions.countStoredData()).rejects.toThrow('Cannot count key "pins"');
  });
});

describe.each([
  ['clearRecentReads', ['recentReads', 'recovery:recentReads:4'], { recentReads: [] }],
  ['clearRecentSearches', ['recentSearches', 'recovery:recentSearches:5'], { recentSearches: [] }],
  [
    'deleteAllNotesAndPins',
    NOTE_AND_PIN_KEYS,
    { notes: new Map(), pins: [], unreadableNoteCount: 0 },
  ],
] as const)('%s', (actionName, removedKeys, expectedChanges) => {
  const corruptValues = Object.fromEntries(Object.keys(VALUES).map((key) => [key, '{']));

  it.each([
    ['valid', VALUES],
    ['corrupt', corruptValues],
  ])('removes only its own %s values and their recovery copies', async (_description, values) => {
    const { actions, userStore } = await startStoreWithValues(values);
    const expectedKeys = getStoredKeys(userStore).filter((key) => !removedKeys.includes(key));
    await actions[actionName]();
    expect(getStoredKeys(userStore)).toEqual(expectedKeys);
  });

  it('empties only its own state fields', async () => {
    const { actions, state } = await startStoreWithValues(VALUES);
    const previousState = state.getState();
    await actions[actionName]();
    expect(state.getState()).toEqual({ ...previousState, ...expectedChanges });
  });
});

describe('deleteAllNotesAndPins', () => {
  it.each(NOTE_AND_PIN_KEYS)('agrees with storage when removing %s fails', async (key) => {
    const { actions, state, userStore } = await startStoreWithValues(VALUES);
    userStore.failWrites(key);
    await expect(actions.deleteAllNotesAndPins()).rejects.toThrow('Simulated write failure');
    expect(state.getState()).toEqual((await startStore(userStore)).state.getState());
  });

  it('removes what was queued before it and keeps what was queued after it', async () => {
    const store = await startStore();
    const { actions, userStore } = store;
    userStore.delayWrites(1);
    await Promise.all([
      actions.saveNote('I', 'before'),
      actions.saveDraft('X-1', 'before'),
      actions.togglePin('I'),
      actions.deleteAllNotesAndPins(),
      actions.saveNote('V-1', 'after'),
      actions.togglePin('V-1'),
    ]);
    expect(getStoredKeys(userStore)).toEqual(['note:V-1', 'pins']);
    expect([getNoteBodies(store), getPinnedIds(store)]).toEqual([{ 'V-1': 'after' }, ['V-1']]);
  });
});
