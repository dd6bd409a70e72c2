import { screen } from '@testing-library/react-native';

import { changeAppState, pressButton, pressRadio, pressTab, replaceText } from '../support/events';
import { deleteNote, openNoteEditor, renderNoteEditor, saveNote } from '../support/notes';
import {
  getButton,
  getHeading,
  getHighlights,
  getListedCitations,
  getTexts,
  queryButton,
} from '../support/queries';
import {
  dragSlider,
  getRequestedPageOffset,
  getSliderLabel,
  layOutPage,
  selectMoreAction,
} from '../support/reader';
import { renderApp, restartApp } from '../support/renderApp';
import { enterQuery, renderSearchPanel, submitQuery } from '../support/search';

it('shows the Preamble and every Article tile, and no Continue card, on a fresh install', async () => {
  await renderApp();

  expect(getButton(/^Preamble/)).toBeOnTheScreen();
  expect(getTexts(/^[IVX]+$/).join(' ')).toBe('I II III IV V VI VII VIII IX X XI XII');
  expect(getTexts(/^\d+ sections?$/).reduce((sum, text) => sum + parseInt(text, 10), 0)).toBe(20);
  expect(queryButton(/Continue reading/)).toBeNull();
});

it('lists the four parts of Article IX, and only the sections of the opened part', async () => {
  await renderApp();

  await pressButton(/^Article IX,/);
  expect(getTexts(/^(Common|The) /)).toEqual([
    'Common Provisions',
    'The Civil Service Commission',
    'The Commission on Elections',
    'The Commission on Audit',
  ]);

  await pressButton(/Commission on Elections/);
  expect(getTexts(/\.$/)).toEqual([
    'Seven tellers count the shells.',
    'The tellers announce each count at the pier.',
  ]);
});

it('opens Article V from the topic filter "Suffr"', async () => {
  await renderApp();

  await pressTab('Topics');
  await replaceText('Filter topics', 'Suffr');
  await pressButton(/^Suffrage/);

  expect(getHeading('Art. V, Sec. 1')).toBeOnTheScreen();
});

it('opens the section that the slider label shows, and continues from it with Next', async () => {
  await renderApp('/reader/III-1');

  const pan = await dragSlider('III-1', 'VIII-1');
  expect(getSliderLabel()).toHaveTextContent(/^Art\. VIII, Sec\. 1/);
  await pan.releaseTouch();
  expect(getHeading('Art. VIII, Sec. 1')).toBeOnTheScreen();

  await pressButton('Next section');
  expect(getHeading('Art. VIII, Sec. 2')).toBeOnTheScreen();
});

it('disables Previous on the Preamble, where Next opens Article I', async () => {
  await renderApp();

  await pressButton(/^Preamble/);
  expect(getButton('Previous section')).toBeDisabled();

  await pressButton('Next section');
  expect(getHeading('Art. I')).toBeOnTheScreen();
});

it('limits a Bill of Rights search to Article III and highlights the terms', async () => {
  await renderSearchPanel();

  await pressRadio('Bill of Rights');
  await enterQuery('due process');

  expect(getListedCitations()).toEqual(['Art. III, Sec. 1']);
  expect(queryButton(/Art\. VIII/)).toBeNull();
  expect(getHighlights().join(' ')).toBe('due process');
});

it('offers the All scope when the Economy scope has no match', async () => {
  await renderSearchPanel();

  await pressRadio('Economy');
  await enterQuery('xyzq');
  expect(getHeading('No matches in this scope')).toBeOnTheScreen();

  await pressButton('Switch to All');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('lists a repeated search once, at the top, and runs it again on a tap', async () => {
  await renderSearchPanel();

  for (const queryText of ['pearls', 'tellers', 'pearls']) await submitQuery(queryText);
  await pressButton('Clear text');
  expect(getTexts(/^(pearls|tellers)$/)).toEqual(['pearls', 'tellers']);

  await pressButton(/^pearls/);
  expect(getHighlights()).toEqual(['Pearls']);
});

it('shows a saved note in Notes and the Reader after a restart, until it is deleted', async () => {
  const app = await renderNoteEditor();
  await saveNote('Notice and hearing');

  await restartApp(app, '/pinned');
  await pressTab('Notes');
  await pressButton(/Notice and hearing/);
  expect(getButton(/Your note.*Notice and hearing/)).toBeOnTheScreen();

  await openNoteEditor();
  await deleteNote();
  expect(queryButton(/Your note/)).toBeNull();
  await pressButton('Back');
  expect(getHeading('Notes you write appear here')).toBeOnTheScreen();
});

it('resumes at 60% of a long section after a restart', async () => {
  const app = await renderApp('/reader/VIII-2');
  const page = await layOutPage();
  await page.scrollToOffset(600);
  await changeAppState('background');

  await restartApp(app);
  await pressButton('Continue reading, Art. VIII, Sec. 2, Powers of the Tribunal, 60% read');
  await layOutPage();

  expect(getRequestedPageOffset()).toBe(600);
});

it('copies exactly the citation of Art. IX-C, Sec. 2', async () => {
  const app = await renderApp('/reader/IX-C-2');

  await selectMoreAction(/^Copy citation/);

  expect(app.copyText.mock.calls).toEqual([['1987 Const., Art. IX-C, Sec. 2']]);
});

it('applies reading settings at once and keeps them after a restart', async () => {
  const expectedStyle = { fontSize: 23, fontFamily: 'Roboto400', color: '#D9D6CD' };
  const app = await renderApp('/reader/X-1');

  await pressButton('More actions');
  for (const name of ['Extra large', 'Sans-serif', 'Night']) await pressRadio(name);
  await pressButton('Close');
  expect(screen.getByText('Each cove elects a warden.')).toHaveStyle(expectedStyle);

  await restartApp(app, '/reader/X-1');
  expect(screen.getByText('Each cove elects a warden.')).toHaveStyle(expectedStyle);
});
