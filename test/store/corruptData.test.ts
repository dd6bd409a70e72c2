import * as fc from 'fast-check';

import {
  createNoteValues,
  createPins,
  getNoteBodies,
  getPinnedIds,
  getRecoveryValues,
  serializeData,
  startStore,
  startStoreWithValues,
} from './storeHelpers';

const VALID_VALUES = createNoteValues({ I: 'one', 'V-1': 'two' });

describe.each([
  ['is truncated', VALID_VALUES['note:I'].slice(0, 70)],
  ['is an empty string', ''],
  ['has no envelope', '{"body":"one"}'],
  ['has the wrong shape', serializeData({ note: { body: 7 }, staleDraftId: null })],
  ['has the sectionId of another key', VALID_VALUES['note:V-1']],
])('a stored note that %s', (_description, rawValue) => {
  const values = { ...VALID_VALUES, 'note:I': rawValue };

  it('counts as unreadable while the other note loads', async () => {
    const store = await startStoreWithValues(values);
    expect(getNoteBodies(store)).toEqual({ 'V-1': 'two' });
    expect(store.state.getState().unreadableNoteCount).toBe(1);
  });

  it('is replaced by a save that keeps its original bytes', async () => {
    const store = await startStoreWithValues(values);
    await store.actions.saveNote('I', 'new');
    expect(getRecoveryValues(store.userStore, 'note:I')).toEqual([rawValue]);
    expect(getNoteBodies(store)).toEqual({ I: 'new', 'V-1': 'two' });
    expect(store.state.getState().unreadableNoteCount).toBe(0);
  });
});

describe('a recovery copy', () => {
  it('refuses the save when it cannot be written', async () => {
    const { actions, userStore } = await startStoreWithValues({ 'note:I': '{broken' });
    userStore.failWrites(/^recovery:/);
    await expect(actions.saveNote('I', 'new')).rejects.toThrow('Simulated write failure');
    expect(Object.fromEntries(userStore.values)).toEqual({ 'note:I': '{broken' });
  });

  it('does not replace an earlier copy of the same key', async () => {
    const { actions, userStore } = await startStoreWithValues({ 'note:I': '{first' });
    await actions.deleteNote('I');
    userStore.values.set('note:I', '{second');
    await (await startStore(userStore)).actions.saveNote('I', 'new');
    expect(getRecoveryValues(userStore, 'note:I')).toEqual(['{first', '{second']);
  });

  it('holds any string or JSON data that was stored in place of a note', async () => {
    const rawValues = fc.oneof(fc.string(), fc.jsonValue().map(serializeData));
    await fc.assert(
      fc.asyncProperty(rawValues, async (rawValue) => {
        const keys = ['note:I', 'pins', 'settings', 'recentReads', 'readingPosition'];
        const store = await startStoreWithValues(
          Object.fromEntries(keys.map((key) => [key, rawValue])),
        );
        await store.actions.saveNote('I', 'new');
        expect(getRecoveryValues(store.userStore, 'note:I')).toEqual([rawValue]);
      }),
      { seed: 1987, numRuns: 200 },
    );
  });
});

describe('a pins list with one invalid record', () => {
  const [newerPin, olderPin] = createPins(['I', 'V-1']);
  const pins = serializeData([newerPin, { sectionId: 'II-1', pinnedAt: 'never' }, olderPin]);

  it('loads the valid pins and reports the failure', async () => {
    const store = await startStoreWithValues({ pins });
    expect(getPinnedIds(store)).toEqual(['I', 'V-1']);
    expect(store.state.getState().hasUnreadablePins).toBe(true);
  });

  it('keeps the valid pins and the original bytes after the next pin', async () => {
    const { actions, userStore } = await startStoreWithValues({ pins });
    await actions.togglePin('X-1');
    expect(getPinnedIds(await startStore(userStore))).toEqual(['X-1', 'I', 'V-1']);
    expect(getRecoveryValues(userStore, 'pins')).toEqual([pins]);
  });
});

describe('settings with one invalid field', () => {
  const validFields = {
    font: 'sans',
    pageTone: 'night',
    theme: 'dark',
    hasSeenFocusHint: true,
    contentVersion: 'v0',
  };
  const settings = serializeData({ ...validFields, textSize: 'huge' });

  it('use the default for that field only', async () => {
    const { state } = await startStoreWithValues({ settings });
    expect(state.getState().settings).toEqual({ ...validFields, textSize: 'm' });
  });

  it('get one recovery copy across several changes', async () => {
    const { actions, userStore } = await startStoreWithValues({ settings });
    await actions.updateSettings({ textSize: 'l' });
    await actions.updateSettings({ textSize: 'xl' });
    expect(getRecoveryValues(userStore, 'settings')).toEqual([settings]);
  });
});
