import type { Note } from '@/types/userData';

/** Whitespace alone is not a change to a section that has no note. */
export function hasUnsavedChanges(note: Note | null, body: string): boolean {
  return note ? body !== note.body : body.trim() !== '';
}

/** Combines a stored note with text that was typed without seeing it. */
export function mergeNoteBody(note: Note, typedBody: string): string {
  return typedBody.includes(note.body) ? typedBody : `${note.body}\n\n${typedBody}`;
}
