import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime, fireLayout, pressButton } from './events';
import { beginPan } from './gestures';
import { getButton, type TextMatcher } from './queries';
import { fixtureConstitution } from '../fixtures/content';

const VIEWPORT_HEIGHT = 600;
const HEADING_HEIGHT = 100;
const HEIGHT_BELOW_TEXT = 400;
const SLIDER_TRACK_WIDTH = 270;
const SLIDER_TRACK_INSET = 10;

export function getParagraphs() {
  return screen.getAllByTestId('paragraph');
}

/**
 * Lays the page out under a 50 pt header and a 100 pt footer. With the default `paragraphHeight`,
 * paragraph n starts at 100 + 200n, and the text of VIII-2 ends at scroll offset 1000.
 */
export async function layOutPage(paragraphHeight = 200) {
  const scrollView = screen.getByTestId('reader-page');
  const paragraphs = getParagraphs();
  const contentHeight = HEADING_HEIGHT + paragraphs.length * paragraphHeight + HEIGHT_BELOW_TEXT;

  await fireLayout(getButton('More actions'), { height: 50 });
  await fireLayout(getButton('Next section'), { height: 100 });
  await fireLayout(scrollView, { height: VIEWPORT_HEIGHT });
  await fireLayout(screen.getByTestId('reader-heading'), { height: HEADING_HEIGHT });
  for (const paragraph of paragraphs) await fireLayout(paragraph, { height: paragraphHeight });
  await fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  await advanceTime(0);

  return {
    scrollToOffset: (offset: number) =>
      fireEvent.scroll(scrollView, {
        nativeEvent: { contentOffset: { y: offset }, contentSize: { height: contentHeight } },
      }),
  };
}

/** The vertical offsets that the app has requested of the scroll views with `testId`. */
export function getRequestedOffsets(testId: string) {
  const { calls, contexts } = jest.mocked(ScrollView.prototype.scrollTo).mock;
  return calls.filter((_, index) => contexts[index].props.testID === testId).map(([{ y }]) => y);
}

export function getRequestedPageOffset() {
  return getRequestedOffsets('reader-page').at(-1);
}

export function getSlider() {
  return screen.getByRole('adjustable', { name: 'Section' });
}

/** The label is hidden from screen readers, which read the slider's value instead. */
export function getSliderLabel() {
  return screen.getByTestId('slider-label', { includeHiddenElements: true });
}

export function getSliderX(sectionId: string) {
  const { sections } = fixtureConstitution;
  const position = sections.findIndex((section) => section.id === sectionId);
  return SLIDER_TRACK_INSET + (position / (sections.length - 1)) * SLIDER_TRACK_WIDTH;
}

export async function touchSlider(sectionId: string) {
  await fireLayout(getSlider(), { width: SLIDER_TRACK_WIDTH + 2 * SLIDER_TRACK_INSET });
  return beginPan('section-slider', { x: getSliderX(sectionId) });
}

/** Leaves the touch down, so that the caller can read the label. */
export async function dragSlider(startSectionId: string, endSectionId: string) {
  const pan = await touchSlider(startSectionId);
  await pan.moveTouch({ x: getSliderX(endSectionId) });
  return pan;
}

export async function selectMoreAction(label: TextMatcher) {
  await pressButton('More actions');
  await pressButton(label);
}

export function openParagraphMenu(paragraphIndex: number) {
  return userEvent.longPress(getParagraphs()[paragraphIndex]);
}
