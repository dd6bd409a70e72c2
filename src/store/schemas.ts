import * as v from 'valibot';

import { clampNumber } from '@/services/clampNumber';
import { SEARCH_SCOPES } from '@/types/search';
import type {
  Note,
  NoteDraft,
  Pin,
  ReadingPosition,
  RecentRead,
  RecentSearch,
} from '@/types/userData';

export interface NoteRecord {
  /** Null in a tombstone, which a deleted note leaves until its draft is removed. */
  note: Note | null;
  /**
   * The draft that the last save or deletion superseded. Two keys cannot change atomically, so
   * this identifies a draft that outlives a failed removal or a crash.
   */
  staleDraftId: string | null;
}

export interface DraftRecord {
  /** Unique to each write. */
  id: string;
  draft: NoteDraft;
}

const idSchema = v.pipe(v.string(), v.nonEmpty());

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // `isoTimestamp` accepts offsets, such as "+08", that `Date.parse` does not.
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export const pinSchema: v.GenericSchema<Pin> = v.object({
  sectionId: idSchema,
  pinnedAt: timestampSchema,
});

export const noteRecordSchema: v.GenericSchema<NoteRecord> = v.object({
  note: v.nullable(
    v.object({
      id: idSchema,
      sectionId: idSchema,
      body: v.string(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
  ),
  staleDraftId: v.nullable(idSchema),
});

export const draftRecordSchema: v.GenericSchema<DraftRecord> = v.object({
  id: idSchema,
  draft: v.object({
    sectionId: idSchema,
    noteId: v.nullable(idSchema),
    body: v.string(),
    savedAt: timestampSchema,
  }),
});

export const recentReadSchema: v.GenericSchema<RecentRead> = v.object({
  sectionId: idSchema,
  openedAt: timestampSchema,
});

export const readingPositionSchema: v.GenericSchema<ReadingPosition> = v.object({
  sectionId: idSchema,
  scrollFraction: v.pipe(v.number(), v.transform(clampFraction)),
  isAtTop: v.optional(v.boolean()),
  savedAt: timestampSchema,
});

export const recentSearchSchema: v.GenericSchema<RecentSearch> = v.object({
  query: v.string(),
  scope: v.picklist(SEARCH_SCOPES),
  ranAt: timestampSchema,
});

/** NaN becomes 0, because JSON would store it as null. */
export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : clampNumber(fraction, 0, 1);
}
