import type { NoteCache } from './createNoteCache';
import type { EnqueueTask } from '../persistence/concurrency';
import type { Persistence } from '../persistence/createPersistence';

export interface NoteDependencies {
  persistence: Persistence;
  noteCache: NoteCache;
  /** One queue orders every operation on notes and drafts, because most span several keys. */
  enqueueTask: EnqueueTask;
  generateId: () => string;
}
