import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';

import {
  PAGE_TONES,
  READER_FONTS,
  TEXT_SIZES,
  THEME_PREFERENCES,
  type Settings,
} from '@/types/userData';

import type { StorageEntry } from './persistence/envelope';
import { DRAFT_KEY_PREFIX, NOTE_KEY_PREFIX, filterRecoveryKeys } from './persistence/storageKeys';
import {
  draftRecordSchema,
  noteRecordSchema,
  pinSchema,
  readingPositionSchema,
  recentReadSchema,
  recentSearchSchema,
  type DraftRecord,
  type NoteRecord,
} from './schemas';

export const pinsEntry = createListEntry('pins', pinSchema);
export const recentReadsEntry = createListEntry('recentReads', recentReadSchema);
export const recentSearchesEntry = createListEntry('recentSearches', recentSearchSchema);
export const readingPositionEntry = createRecordEntry('readingPosition', readingPositionSchema);

export function createNoteEntry(sectionId: string): StorageEntry<NoteRecord | null> {
  return createRecordEntry(
    NOTE_KEY_PREFIX + sectionId,
    noteRecordSchema,
    ({ note }) => note === null || note.sectionId === sectionId,
  );
}

export function createDraftEntry(sectionId: string): StorageEntry<DraftRecord | null> {
  return createRecordEntry(
    DRAFT_KEY_PREFIX + sectionId,
    draftRecordSchema,
    ({ draft }) => draft.sectionId === sectionId,
  );
}

export function createRecoveryEntries(
  keys: string[],
  sourceKeyPrefix: string,
): StorageEntry<unknown>[] {
  return filterRecoveryKeys(keys, sourceKeyPrefix).map((key) =>
    createRecordEntry(key, v.unknown()),
  );
}

export function createSettingsEntry(contentVersion: string): StorageEntry<Settings> {
  const schema = v.object({
    textSize: v.fallback(v.picklist(TEXT_SIZES), 'm'),
    font: v.fallback(v.picklist(READER_FONTS), 'serif'),
    pageTone: v.fallback(v.picklist(PAGE_TONES), 'paper'),
    theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
    hasSeenFocusHint: v.fallback(v.boolean(), false),
    contentVersion: v.fallback(v.string(), contentVersion),
  });
  const defaultData: Settings = v.getFallbacks(schema);
  return {
    key: 'settings',
    defaultData,
    decodeData: (storedData) => {
      const data = v.parse(v.fallback(schema, defaultData), storedData);
      return { data, isValid: shallow(data, storedData) };
    },
  };
}

function createRecordEntry<Data>(
  key: string,
  schema: v.GenericSchema<Data>,
  matchesKey: (data: Data) => boolean = () => true,
): StorageEntry<Data | null> {
  return {
    key,
    defaultData: null,
    decodeData: (storedData) => {
      const result = v.safeParse(schema, storedData);
      return result.success && matchesKey(result.output)
        ? { data: result.output, isValid: true }
        : { data: null, isValid: false };
    },
  };
}

function createListEntry<Item>(
  key: string,
  itemSchema: v.GenericSchema<Item>,
): StorageEntry<readonly Item[]> {
  return {
    key,
    defaultData: [],
    decodeData: (storedData) => {
      if (!Array.isArray(storedData)) return { data: [], isValid: false };
      const data = storedData.filter((item: unknown) => v.is(itemSchema, item));
      return { data, isValid: data.length === storedData.length };
    },
  };
}
