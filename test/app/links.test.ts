import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { takeConsoleMessages } from '../support/consoleMessages';
import { advanceTime } from '../support/events';
import { renderNoteEditor, saveNote } from '../support/notes';
import { getRequestedPageOffset, layOutPage } from '../support/reader';
import { renderApp } from '../support/renderApp';

it('keeps a screen that a link opens during a slow save', async () => {
  const app = await renderNoteEditor();
  app.userStore.delayWrites(1000);
  await saveNote('Notice');

  await act(() => router.navigate('/article/V'));
  // expo-router warns about any screen that opens over a modal.
  takeConsoleMessages();
  await advanceTime(5000);

  expect(app.getPathname()).toBe('/article/V');
});

it('scrolls to the paragraph of a link to the section that is already open', async () => {
  await renderApp('/reader/VIII-2');
  await layOutPage();

  await act(() => router.navigate('/reader/VIII-2?paragraphIndex=3'));
  await layOutPage();

  expect(getRequestedPageOffset()).toBe(634);
});
