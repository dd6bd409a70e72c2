import type { UserDataActions } from '@/types/userDataStore';

import {
  createNoteValues,
  createTestStore,
  getNoteBodies,
  startStore,
  startStoreWithValues,
} from './storeHelpers';
import { MemoryUserStore } from '../fakes/MemoryUserStore';
import userDataV1 from '../fixtures/userDataV1.json';

describe('loadUserData', () => {
  it('gives the first-run defaults on empty storage', async () => {
    const { state } = await startStore();
    expect(state.getState()).toEqual({
      settings: {
        textSize: 'm',
        font: 'serif',
        pageTone: 'paper',
        theme: 'system',
        hasSeenFocusHint: false,
        contentVersion: 'v1',
      },
      pins: [],
      notes: new Map(),
      recentReads: [],
      readingPosition: null,
      recentSearches: [],
      isLoaded: true,
      hasLoadedNotes: true,
      unreadableNoteCount: 0,
      hasUnreadablePins: false,
    });
  });

  it('sets isLoaded, then publishes 307 notes in one update', async () => {
    const bodies = Array.from({ length: 307 }, (_, index) => [`S-${index}`, 'x'.repeat(5000)]);
    const { actions, state } = createTestStore(
      new MemoryUserStore(createNoteValues(Object.fromEntries(bodies))),
    );
    const updates: unknown[] = [];
    state.subscribe(({ isLoaded, hasLoadedNotes, notes }) => {
      if (isLoaded) updates.push({ hasLoadedNotes, noteCount: notes.size });
    });
    await actions.loadUserData();
    expect(updates).toEqual([
      { hasLoadedNotes: false, noteCount: 0 },
      { hasLoadedNotes: true, noteCount: 307 },
    ]);
  });

  it('keeps a note that is edited while the notes load', async () => {
    const store = createTestStore(new MemoryUserStore(createNoteValues({ I: 'old', PRE: 'slow' })));
    const { actions, userStore } = store;
    const slowReadStart = Promise.withResolvers<void>();
    userStore.get = async (key) => {
      if (key === 'note:PRE') {
        slowReadStart.resolve();
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
      return userStore.values.get(key) ?? null;
    };
    const pendingLoad = actions.loadUserData();
    await slowReadStart.promise;
    await actions.loadNoteEditorData('I');
    await actions.saveNote('I', 'new');
    await pendingLoad;
    expect(getNoteBodies(store)).toEqual({ I: 'new', PRE: 'slow' });
  });
});

it('persists concurrent settings changes with the bundled contentVersion', async () => {
  const { actions, userStore } = await startStoreWithValues(userDataV1);
  await Promise.all([
    actions.updateSettings({ textSize: 'xl' }),
    actions.updateSettings({ pageTone: 'night' }),
  ]);
  expect((await startStore(userStore)).state.getState().settings).toEqual({
    textSize: 'xl',
    font: 'sans',
    pageTone: 'night',
    theme: 'dark',
    hasSeenFocusHint: true,
    contentVersion: 'v1',
  });
});

it.each<[keyof UserDataActions, string[], unknown[]]>([
  ['removePin', ['pins'], ['III-1']],
  ['saveNote', ['notes'], ['III-1', 'new']],
  ['updateSettings', ['settings'], [{ font: 'serif' }]],
  ['saveReadingPosition', ['readingPosition'], ['I', 1]],
  ['saveDraft', [], ['III-1', 'typed']],
  ['loadNoteEditorData', [], ['III-1']],
])('%s changes the identity of only %j', async (actionName, expectedFields, actionArguments) => {
  const { actions, state } = await startStoreWithValues(userDataV1);
  const previousValues = new Map(Object.entries(state.getState()));
  await Reflect.apply(actions[actionName], actions, actionArguments);
  const changedFields = Object.entries(state.getState())
    .filter(([field, value]) => value !== previousValues.get(field))
    .map(([field]) => field);
  expect(changedFields).toEqual(expectedFields);
});
