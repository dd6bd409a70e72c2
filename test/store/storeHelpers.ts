import { randomUUID } from 'node:crypto';

import { createUserDataStore, type UserDataStore } from '@/store/createUserDataStore';

import { MemoryUserStore } from '../fakes/MemoryUserStore';

export const TIMESTAMP = '2026-03-01T08:00:00.000Z';

export function createTestStore(userStore = new MemoryUserStore()) {
  const store = createUserDataStore({ userStore, generateId: randomUUID, contentVersion: 'v1' });
  return { ...store, userStore };
}

/** A second call with the same `userStore` simulates a restart. */
export async function startStore(userStore = new MemoryUserStore()) {
  const store = createTestStore(userStore);
  await store.actions.loadUserData();
  return store;
}

export function startStoreWithValues(values: Record<string, string>) {
  return startStore(new MemoryUserStore(values));
}

export function serializeData(data: unknown) {
  return JSON.stringify({ version: 1, data });
}

export function createNoteValues(bodiesBySectionId: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(bodiesBySectionId).map(([sectionId, body]) => {
      const id = `note-${sectionId}`;
      const note = { id, sectionId, body, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
      return [`note:${sectionId}`, serializeData({ note, staleDraftId: null })];
    }),
  );
}

export function createDraftValues(sectionId: string, body: string, noteId: string | null = null) {
  const record = {
    id: `draft-${sectionId}`,
    draft: { sectionId, noteId, body, savedAt: TIMESTAMP },
  };
  return { [`draft:${sectionId}`]: serializeData(record) };
}

/** `sectionIds` is newest first. */
export function createPins(sectionIds: string[]) {
  return sectionIds.map((sectionId, index) => ({
    sectionId,
    pinnedAt: new Date(Date.parse(TIMESTAMP) - index * 1000).toISOString(),
  }));
}

export function createPinValues(sectionIds: string[]) {
  return { pins: serializeData(createPins(sectionIds)) };
}

export function getNoteBodies({ state }: UserDataStore) {
  return Object.fromEntries([...state.getState().notes].map(([id, note]) => [id, note.body]));
}

export function getPinnedIds({ state }: UserDataStore) {
  return state.getState().pins.map((pin) => pin.sectionId);
}

export function getStoredKeys(userStore: MemoryUserStore) {
  return [...userStore.values.keys()].sort();
}

export function getRecoveryValues(userStore: MemoryUserStore, sourceKey: string) {
  return [...userStore.values]
    .filter(([key]) => key.startsWith(`recovery:${sourceKey}:`))
    .map(([, value]) => value);
}
