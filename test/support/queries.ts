import { screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

export type TextMatcher = string | RegExp;

export const SAVE_ERROR_MESSAGE = "Couldn't save, try again";

export function getButton(name: TextMatcher) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: TextMatcher) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: TextMatcher) {
  return screen.getByRole('heading', { name });
}

export function getTextContent(node: TestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Searches `element` and then its ancestors. */
export function findClosest(
  element: TestInstance,
  matchesProps: (props: TestInstance['props']) => unknown,
): TestInstance | null {
  if (matchesProps(element.props)) return element;
  return element.parent && findClosest(element.parent, matchesProps);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element: TestInstance): number {
  return findClosest(element, ({ index }) => index !== undefined)?.props.index ?? 0;
}

/** The visible texts that match `pattern`, in display order. */
export function getTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(getTextContent);
}

export function getListedCitations() {
  return getTexts(/^Art\. [A-Z-]+(, Sec\. \d+)?$/);
}

export function getHighlights() {
  return screen.queryAllByTestId('highlight').map(getTextContent);
}
