import { screen } from '@testing-library/react-native';

import { pressButton, replaceText } from './events';
import { renderApp, type RenderedApp } from './renderApp';
import { createNoteValues, getNoteBodies, startStore } from '../store/storeHelpers';

const NOTE_PLACEHOLDER = 'Write your note';

export function getNoteField() {
  return screen.getByPlaceholderText(NOTE_PLACEHOLDER);
}

export function openNoteEditor() {
  return pressButton(/^(Add|Edit) note$/);
}

/** Opens the editor of III-1 from its Reader. */
export async function renderNoteEditor(savedBody?: string) {
  const storedValues = savedBody ? createNoteValues({ 'III-1': savedBody }) : {};
  const app = await renderApp('/reader/III-1', { storedValues });
  await openNoteEditor();
  return app;
}

export function enterNote(body: string) {
  return replaceText(NOTE_PLACEHOLDER, body);
}

export async function saveNote(body: string) {
  await enterNote(body);
  await pressButton('Save');
}

export async function deleteNote() {
  await pressButton('Delete');
  expect(screen.getByText('Delete this note?')).toBeOnTheScreen();
  await pressButton('Delete');
}

export async function readStoredNotes({ userStore }: RenderedApp) {
  return getNoteBodies(await startStore(userStore));
}
