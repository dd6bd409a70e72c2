import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, pressButton, replaceText } from './events';
import { renderApp } from './renderApp';

export const QUERY_PLACEHOLDER = 'Word, topic or citation';

export function querySearchField() {
  return screen.queryByPlaceholderText(QUERY_PLACEHOLDER);
}

export async function renderSearchPanel(storedValues?: Record<string, string>) {
  const app = await renderApp('/', { storedValues });
  await pressButton('Search');
  return app;
}

/** Includes the debounce interval. */
export async function enterQuery(queryText: string) {
  await replaceText(QUERY_PLACEHOLDER, queryText);
  await advanceTime(250);
}

export async function submitQuery(queryText: string) {
  const searchField = screen.getByPlaceholderText(QUERY_PLACEHOLDER);
  await userEvent.clear(searchField);
  await userEvent.type(searchField, queryText, { submitEditing: true });
}
