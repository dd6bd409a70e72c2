import { screen } from '@testing-library/react-native';

import { createNoteValues, createPinValues, getPinnedIds, startStore } from '../store/storeHelpers';
import { pressButton, pressTab, runAccessibilityAction } from '../support/events';
import { performSwipe } from '../support/gestures';
import {
  deleteNote,
  getNoteField,
  openNoteEditor,
  readStoredNotes,
  saveNote,
} from '../support/notes';
import { getButton, getHeading, getListedCitations, SAVE_ERROR_MESSAGE } from '../support/queries';
import { renderApp } from '../support/renderApp';

function renderPins(sectionIds: string[], otherValues = {}) {
  return renderApp('/pinned', { storedValues: { ...createPinValues(sectionIds), ...otherValues } });
}

async function renderNotes(bodiesBySectionId: Record<string, string>) {
  const app = await renderApp('/pinned', { storedValues: createNoteValues(bodiesBySectionId) });
  await pressTab('Notes');
  return app;
}

function swipeRow(sectionId: string, translationX = -120) {
  return performSwipe(`unpin-${sectionId}`, { translationX });
}

it.each([
  ['Pinned', 'Pin a section from the reader'],
  ['Notes', 'Notes you write appear here'],
  ['Recent', 'Sections you open appear here'],
])('shows the empty state of %s', async (segmentName, title) => {
  await renderApp('/pinned');

  await pressTab(segmentName);

  expect(getHeading(title)).toBeOnTheScreen();
});

describe('pins', () => {
  it('lists a section pinned in the Reader first', async () => {
    await renderPins(['III-1']);

    for (const name of [/Protection of boats/, 'Next section', 'Pin section', 'Back']) {
      await pressButton(name);
    }

    expect(getListedCitations()).toEqual(['Art. III, Sec. 2', 'Art. III, Sec. 1']);
  });

  it('removes a section unpinned in the Reader', async () => {
    await renderPins(['III-1', 'X-1']);

    for (const name of [/Protection of boats/, 'Unpin section', 'Back']) await pressButton(name);

    expect(getListedCitations()).toEqual(['Art. X, Sec. 1']);
  });

  it('hides, and keeps, a pin with an unknown sectionId', async () => {
    const app = await renderPins(['XX-9', 'X-1']);

    await swipeRow('X-1');

    expect(getHeading('Pin a section from the reader')).toBeOnTheScreen();
    expect(getPinnedIds(await startStore(app.userStore))).toEqual(['XX-9']);
  });
});

describe('swipe to unpin', () => {
  it('removes the row without opening it', async () => {
    const app = await renderPins(['III-1', 'V-1']);

    await swipeRow('V-1');

    expect(getListedCitations()).toEqual(['Art. III, Sec. 1']);
    expect(app.getPathname()).toBe('/pinned');
  });

  it('keeps the row after a short swipe', async () => {
    await renderPins(['V-1']);

    await swipeRow('V-1', -30);

    expect(getListedCitations()).toEqual(['Art. V, Sec. 1']);
  });

  it('restores the pin at its previous index on Undo', async () => {
    await renderPins(['X-1', 'III-1', 'V-1']);

    await swipeRow('III-1');
    await pressButton('Undo');

    expect(getListedCitations()).toEqual(['Art. X, Sec. 1', 'Art. III, Sec. 1', 'Art. V, Sec. 1']);
  });

  it('keeps the note of the section', async () => {
    const app = await renderPins(['V-1'], createNoteValues({ 'V-1': 'Residency rule' }));

    await swipeRow('V-1');

    expect(await readStoredNotes(app)).toEqual({ 'V-1': 'Residency rule' });
  });

  it('keeps the row and shows the toast when the write fails', async () => {
    const app = await renderPins(['V-1']);
    app.userStore.failNextWrite('pins');

    await swipeRow('V-1');

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getListedCitations()).toEqual(['Art. V, Sec. 1']);
  });

  it('has an accessibility action', async () => {
    await renderPins(['III-1', 'V-1']);

    await runAccessibilityAction(getButton(/Who may vote/), 'unpin');

    expect(getListedCitations()).toEqual(['Art. III, Sec. 1']);
  });
});

it('lists notes by last edit', async () => {
  await renderNotes({ 'III-1': 'First note', 'V-1': 'Second note' });

  await pressButton(/Second note/);
  await openNoteEditor();
  await saveNote('Second note, revised');
  await pressButton('Back');

  expect(getListedCitations()).toEqual(['Art. V, Sec. 1', 'Art. III, Sec. 1']);
});

describe('a detached note', () => {
  async function openDetachedNote() {
    const app = await renderNotes({ 'XX-9': 'On a removed section' });
    await pressButton(/^Detached/);
    return app;
  }

  it('opens in the editor', async () => {
    await openDetachedNote();

    expect(getNoteField()).toHaveDisplayValue('On a removed section');
  });

  it('can be copied', async () => {
    const app = await openDetachedNote();

    await pressButton('Copy');

    expect(app.copyText.mock.calls).toEqual([['On a removed section']]);
  });

  it('can be deleted', async () => {
    await openDetachedNote();

    await deleteNote();

    expect(getHeading('Notes you write appear here')).toBeOnTheScreen();
  });
});

it('offers Undo again when restoring a pin fails', async () => {
  const app = await renderApp('/pinned', { storedValues: createPinValues(['V-1']) });
  await performSwipe('unpin-V-1', { translationX: -120 });
  app.userStore.failNextWrite('pins');

  await pressButton('Undo');
  await pressButton('Undo');

  expect(getListedCitations()).toEqual(['Art. V, Sec. 1']);
});
