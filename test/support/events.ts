import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { findClosest, getButton, type TextMatcher } from './queries';
import type { RenderedApp } from './renderApp';

/** Covers an animation and the double-tap interval. */
export const TRANSITION_DURATION_MS = 300;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element: TestInstance) {
  await userEvent.press(element);
  await advanceTime(TRANSITION_DURATION_MS);
}

export function pressButton(name: TextMatcher) {
  return pressElement(getButton(name));
}

export function pressRadio(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** When a segment and a tab share `name`, presses the segment. */
export function pressTab(name: string) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return pressElement(screen.getAllByRole(role, { name })[0]);
}

/** Android's back button goes to the latest interceptor, and otherwise to the navigator. */
export async function pressSystemBack({ backButtonHandlers }: RenderedApp) {
  const handleBackPress = [...backButtonHandlers].at(-1) ?? router.back;
  await act(() => handleBackPress());
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Replaces the field's text in one change event, as a paste does. */
export function replaceText(placeholder: string, text: string) {
  return userEvent.paste(screen.getByPlaceholderText(placeholder), text);
}

/** Reports a size to the closest view, from `element` upward, that observes its layout. */
export async function fireLayout(element: TestInstance, size: { width?: number; height?: number }) {
  const target = findClosest(element, ({ onLayout }) => onLayout)!;
  const layout = { x: 0, y: 0, width: 390, height: 48, ...size };
  await fireEvent(target, 'layout', { nativeEvent: { layout } });
}

/** Runs an action that `element` offers to a screen reader. */
export async function runAccessibilityAction(element: TestInstance, actionName: string) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(() => subscriptions.forEach(([, listener]) => listener(appState)));
}
