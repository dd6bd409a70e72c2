/** Retrying cannot succeed until `loadNoteEditorData` has returned the stored note. */
export class UnseenNoteError extends Error {
  constructor(sectionId: string) {
    super(`The editor has not loaded the stored note of sectionId "${sectionId}"`);
    this.name = 'UnseenNoteError';
  }
}
