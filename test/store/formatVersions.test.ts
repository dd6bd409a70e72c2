import { getNoteBodies, getPinnedIds, startStore, startStoreWithValues } from './storeHelpers';
import userDataV1 from '../fixtures/userDataV1.json';

describe('the format version 1 fixture', () => {
  it('loads every state field', async () => {
    const { state } = await startStoreWithValues(userDataV1);
    expect(state.getState()).toEqual({
      isLoaded: true,
      hasLoadedNotes: true,
      unreadableNoteCount: 0,
      hasUnreadablePins: false,
      settings: {
        textSize: 'l',
        font: 'sans',
        pageTone: 'sepia',
        theme: 'dark',
        hasSeenFocusHint: true,
        contentVersion: 'v0',
      },
      pins: [
        { sectionId: 'IX-C-2', pinnedAt: '2026-03-03T08:00:00.000Z' },
        { sectionId: 'XX-9', pinnedAt: '2026-03-02T08:00:00.000Z' },
        { sectionId: 'III-1', pinnedAt: '2026-03-01T08:00:00.000Z' },
      ],
      notes: new Map(
        Object.entries({
          'III-1': {
            id: '6f1c2a40-0000-4000-8000-000000000001',
            sectionId: 'III-1',
            body: 'Recit ni Señor Peña, § 1 ⚖️\n<b>Notice</b> and hearing',
            createdAt: '2026-03-01T09:00:00.000Z',
            updatedAt: '2026-03-04T09:00:00.000Z',
          },
          'XX-9': {
            id: '6f1c2a40-0000-4000-8000-000000000002',
            sectionId: 'XX-9',
            body: 'A note on a removed section',
            createdAt: '2026-03-02T09:00:00.000Z',
            updatedAt: '2026-03-02T09:00:00.000Z',
          },
        }),
      ),
      recentReads: [
        { sectionId: 'VIII-2', openedAt: '2026-03-05T10:00:00.000Z' },
        { sectionId: 'XX-9', openedAt: '2026-03-04T10:00:00.000Z' },
        { sectionId: 'PRE', openedAt: '2026-03-03T10:00:00.000Z' },
      ],
      readingPosition: {
        sectionId: 'VIII-2',
        scrollFraction: 0.6,
        isAtTop: false,
        savedAt: '2026-03-05T10:05:00.000Z',
      },
      recentSearches: [
        { query: 'due process', scope: 'billOfRights', ranAt: '2026-03-05T11:00:00.000Z' },
        { query: 'pearls', scope: 'all', ranAt: '2026-03-04T11:00:00.000Z' },
      ],
    });
  });

  it('offers its unsaved draft', async () => {
    const { actions } = await startStoreWithValues(userDataV1);
    expect((await actions.loadNoteEditorData('V-1')).draft).toEqual({
      sectionId: 'V-1',
      noteId: null,
      body: 'An unsaved draft',
      savedAt: '2026-03-05T12:00:00.000Z',
    });
  });

  it('does not offer the stale draft of its deleted note', async () => {
    const { actions } = await startStoreWithValues(userDataV1);
    const editorData = await actions.loadNoteEditorData('X-1');
    expect(editorData).toEqual({ note: null, draft: null, hasUnreadableData: false });
  });

  it('is unchanged by loading', async () => {
    const { userStore } = await startStoreWithValues(userDataV1);
    expect(Object.fromEntries(userStore.values)).toEqual(userDataV1);
  });

  it('keeps an unknown sectionId through later writes', async () => {
    const { actions, userStore } = await startStoreWithValues(userDataV1);
    await actions.removePin('III-1');
    await actions.deleteNote('III-1');
    const restartedStore = await startStore(userStore);
    expect(getPinnedIds(restartedStore)).toEqual(['IX-C-2', 'XX-9']);
    expect(getNoteBodies(restartedStore)).toEqual({ 'XX-9': 'A note on a removed section' });
  });
});

describe.each([
  ['an envelope', '{"version":2,"data":[]}'],
  ['an unknown shape', '{"version":2,"chunks":["a"]}'],
])('a newer version with %s', (_description, rawValue) => {
  const keys = [...Object.keys(userDataV1), 'draft:III-1', 'recovery:pins:1', 'recovery:note:I:1'];
  const values = Object.fromEntries(keys.map((key) => [key, rawValue]));

  it('is reported as unreadable', async () => {
    const { state } = await startStoreWithValues(values);
    expect(state.getState()).toMatchObject({ unreadableNoteCount: 3, hasUnreadablePins: true });
  });

  it('refuses every change', async () => {
    const { actions, userStore } = await startStoreWithValues(values);
    const changes = [
      actions.updateSettings({ theme: 'dark' }),
      actions.togglePin('I'),
      actions.removePin('I'),
      actions.saveNote('III-1', 'new'),
      actions.deleteNote('III-1'),
      actions.saveDraft('III-1', 'new'),
      actions.discardDraft('III-1'),
      actions.recordRecentRead('I'),
      actions.saveReadingPosition('I', 0),
      actions.recordRecentSearch('bail', 'all'),
      actions.removeRecentSearch('bail', 'all'),
      actions.clearRecentReads(),
      actions.clearRecentSearches(),
    ];
    await Promise.all(changes.map((change) => expect(change).rejects.toThrow('newer than 1')));
    expect(Object.fromEntries(userStore.values)).toEqual(values);
  });

  it('is skipped by deleteAllNotesAndPins and stays reported', async () => {
    const { actions, state, userStore } = await startStoreWithValues(values);
    await actions.saveNote('II-1', 'version 1');
    await actions.deleteAllNotesAndPins();
    expect(Object.fromEntries(userStore.values)).toEqual(values);
    expect(state.getState()).toMatchObject({ unreadableNoteCount: 3, hasUnreadablePins: true });
  });

  it('is excluded from the stored counts', async () => {
    const { actions } = await startStoreWithValues(values);
    expect(Object.values(await actions.countStoredData())).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
