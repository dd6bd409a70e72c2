import * as fc from 'fast-check';

import type { UserDataStore } from '@/store/createUserDataStore';
import { UnseenNoteError } from '@/store/notes/UnseenNoteError';
import { TEXT_SIZES } from '@/types/userData';

import { getNoteBodies, getPinnedIds, startStore } from './storeHelpers';
import { MemoryUserStore } from '../fakes/MemoryUserStore';

/** What the store has acknowledged. A step updates it only after its action resolves. */
interface Model {
  noteBodies: Record<string, string>;
  draftBodies: Record<string, string>;
  pinnedIds: string[];
  textSize: string;
}

interface Context {
  model: Model;
  store: UserDataStore;
  userStore: MemoryUserStore;
}

const parametersArbitrary = fc.record({
  sectionId: fc.constantFrom('I', 'III-1', 'IX-C-2'),
  body: fc.string({ unit: 'binary', maxLength: 6 }),
  textSize: fc.constantFrom(...TEXT_SIZES),
  keyFilter: fc.constantFrom(undefined, /^note:/, /^draft:/, /^recovery:/, 'pins', 'settings'),
});

type StepParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const STEPS: Record<string, (context: Context, parameters: StepParameters) => unknown> = {
  saveNote: async ({ model, store }, { sectionId, body }) => {
    try {
      await store.actions.saveNote(sectionId, body);
    } catch (error) {
      // An UnseenNoteError may replace the draft with `body`; no other rejection may change it.
      if (error instanceof UnseenNoteError) delete model.draftBodies[sectionId];
      throw error;
    }
    model.noteBodies[sectionId] = body;
    delete model.draftBodies[sectionId];
  },
  deleteNote: async ({ model, store }, { sectionId }) => {
    await store.actions.deleteNote(sectionId);
    delete model.noteBodies[sectionId];
    delete model.draftBodies[sectionId];
  },
  saveDraft: async ({ model, store }, { sectionId, body }) => {
    await store.actions.saveDraft(sectionId, body);
    if (body.trim() === '') delete model.draftBodies[sectionId];
    else model.draftBodies[sectionId] = body;
  },
  discardDraft: async ({ model, store }, { sectionId }) => {
    await store.actions.discardDraft(sectionId);
    delete model.draftBodies[sectionId];
  },
  openEditor: ({ store }, { sectionId }) => store.actions.loadNoteEditorData(sectionId),
  togglePin: async ({ model, store }, { sectionId }) => {
    const isPinned = await store.actions.togglePin(sectionId);
    if (!isPinned) model.pinnedIds = model.pinnedIds.filter((id) => id !== sectionId);
    else if (!model.pinnedIds.includes(sectionId)) model.pinnedIds.unshift(sectionId);
  },
  updateSettings: async ({ model, store }, { textSize }) => {
    await store.actions.updateSettings({ textSize });
    model.textSize = textSize;
  },
  failNextRead: ({ userStore }, { keyFilter }) => userStore.failNextRead(keyFilter),
  failNextWrite: ({ userStore }, { keyFilter }) => userStore.failNextWrite(keyFilter),
  failNextListKeys: ({ userStore }) => userStore.failNextListKeys(),
};

/** The steps of a batch run concurrently. */
const batchArbitrary = fc.record({
  steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), parametersArbitrary), {
    maxLength: 6,
  }),
  hasRestart: fc.boolean(),
});

const EXPECTED_REJECTION = /Simulated|reading it failed|has not loaded|is blank/;

async function runBatch(context: Context, steps: [string, StepParameters][]) {
  const results = await Promise.allSettled(
    steps.map(([stepName, parameters]) => STEPS[stepName](context, parameters)),
  );
  for (const result of results) {
    if (result.status === 'rejected') expect(result.reason.message).toMatch(EXPECTED_REJECTION);
  }
  // A failed read can hide saved data, but the state never shows unsaved data.
  expect(context.model.noteBodies).toMatchObject(getNoteBodies(context.store));
  expect(context.model.pinnedIds).toEqual(expect.arrayContaining(getPinnedIds(context.store)));
}

async function expectStorageToMatchModel({ model, userStore }: Context) {
  userStore.clearFailures();
  const store = await startStore(userStore);
  expect(getNoteBodies(store)).toEqual(model.noteBodies);
  expect(getPinnedIds(store)).toEqual(model.pinnedIds);
  expect(store.state.getState().settings.textSize).toBe(model.textSize);
  for (const [sectionId, body] of Object.entries(model.draftBodies)) {
    const { draft, note } = await store.actions.loadNoteEditorData(sectionId);
    expect((draft ?? note)?.body).toBe(body);
  }
}

it('keeps every acknowledged save through failed reads, failed writes and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { maxLength: 25, size: 'max' }), async (batches) => {
      const userStore = new MemoryUserStore();
      const context: Context = {
        model: { noteBodies: {}, draftBodies: {}, pinnedIds: [], textSize: 'm' },
        store: await startStore(userStore),
        userStore,
      };
      for (const { steps, hasRestart } of batches) {
        await runBatch(context, steps);
        if (hasRestart) context.store = await startStore(userStore);
      }
      await expectStorageToMatchModel(context);
    }),
    { seed: 1987, numRuns: 300 },
  );
});
