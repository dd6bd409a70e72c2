import type { TextRange } from '@/types/content';
import type { NoteMatch, Snippet } from '@/types/search';
import type { Note } from '@/types/userData';

import { extractSnippet } from './text/extractSnippet';
import { countHits, findHitRanges } from './text/hits';
import type { Matcher } from './text/matchers';
import { resolveMatchers } from './text/resolveMatchers';
import { normalizeText } from './words/normalizeText';

// The store replaces a note's object on each save, so an entry is never stale.
const normalizedBodies = new WeakMap<Note, string>();

function getNormalizedBody(note: Note): string {
  const normalizedBody = normalizedBodies.get(note) ?? normalizeText(note.body);
  normalizedBodies.set(note, normalizedBody);
  return normalizedBody;
}

// Notes are full of abbreviations ("Art. III", "People v. Marti"), so a period is no boundary.
function findLineRange(body: string, offset: number): TextRange {
  const end = body.indexOf('\n', offset);
  return { start: body.lastIndexOf('\n', offset) + 1, end: end === -1 ? body.length : end };
}

function createNoteSnippet(note: Note, matchers: Matcher[]): Snippet {
  const hits = findHitRanges(note.body, getNormalizedBody(note), matchers);
  return extractSnippet(note.body, findLineRange(note.body, hits[0]?.start ?? 0), hits);
}

/** Returns the notes that have every word and phrase, by hit count and then latest edit. */
export function searchNotes(notes: Iterable<Note>, queryText: string): NoteMatch[] {
  const allNotes = [...notes];
  const matchers = resolveMatchers(allNotes.map(getNormalizedBody), queryText).required;
  return allNotes
    .map((note) => ({
      note,
      hitCount: countHits(getNormalizedBody(note), matchers),
      updateTime: Date.parse(note.updatedAt),
    }))
    .filter(({ hitCount }) => hitCount > 0)
    .sort(
      (first, second) => second.hitCount - first.hitCount || second.updateTime - first.updateTime,
    )
    .map(({ note }) => ({ sectionId: note.sectionId, snippet: createNoteSnippet(note, matchers) }));
}
