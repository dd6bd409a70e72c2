import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, runAccessibilityAction } from '../support/events';
import { performSwipe } from '../support/gestures';
import { getButton, getTextContent, queryButton } from '../support/queries';
import {
  dragSlider,
  getParagraphs,
  getRequestedPageOffset,
  getSlider,
  getSliderLabel,
  getSliderX,
  layOutPage,
  touchSlider,
} from '../support/reader';
import { renderApp } from '../support/renderApp';

async function jumpWithSlider(startSectionId: string, endSectionId: string) {
  const pan = await dragSlider(startSectionId, endSectionId);
  await pan.releaseTouch();
}

describe('Previous and Next', () => {
  it.each([
    ['Next section', 'IX-A-1', '/reader/IX-B-1'],
    ['Previous section', 'III-1', '/reader/II-2'],
  ])('"%s" on %s opens %s', async (label, sectionId, expectedPathname) => {
    const app = await renderApp(`/reader/${sectionId}`);

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('disables Next at the last position', async () => {
    await renderApp('/reader/XII-1');

    expect(getButton('Next section')).toBeDisabled();
  });

  it('leaves the Reader with one Back after several sections', async () => {
    const app = await renderApp('/article/III');
    await pressButton(/Protection of boats/);

    await pressButton('Next section');
    await jumpWithSlider('III-2', 'X-1');
    await pressButton('Back');

    expect(app.getPathname()).toBe('/article/III');
  });
});

describe('page swipe', () => {
  it.each([
    [{ translationX: -100 }, '/reader/III-3'],
    [{ translationX: 100 }, '/reader/III-1'],
    [{ translationX: -30, velocityX: -900 }, '/reader/III-3'],
    [{ translationX: -30 }, '/reader/III-2'],
  ])('%j on III-2 ends at %s', async (panEvent, expectedPathname) => {
    const app = await renderApp('/reader/III-2');

    await performSwipe('page-swipe', panEvent);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('stays on the Preamble after a swipe to the right', async () => {
    const app = await renderApp('/reader/PRE');

    await performSwipe('page-swipe', { translationX: 100 });

    expect(app.getPathname()).toBe('/reader/PRE');
  });

  it.each([
    ['Next section', '/reader/VI-1'],
    ['Previous section', '/reader/IV-1'],
  ])('has the accessibility action "%s"', async (actionName, expectedPathname) => {
    const app = await renderApp('/reader/V-1');

    await runAccessibilityAction(getParagraphs()[0], actionName);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('slider', () => {
  it('shows the citation and caption of the target, without navigating, during a drag', async () => {
    const app = await renderApp('/reader/III-1');

    await dragSlider('III-1', 'IX-C-2');

    expect(getSliderLabel()).toHaveTextContent(/^Art\. IX-C, Sec\. 2\s*Announcing the count$/);
    expect(app.getPathname()).toBe('/reader/III-1');
  });

  it('updates no text except its label during a drag', async () => {
    await renderApp('/reader/III-1');
    const pan = await dragSlider('III-1', 'V-1');
    const textElements = screen.getAllByText(/./, { includeHiddenElements: true });
    const previousProps = textElements.map(({ props }) => props);

    await pan.moveTouch({ x: getSliderX('X-1') });

    const updatedElements = textElements.filter(
      ({ props }, index) => props !== previousProps[index],
    );
    expect(new Set(updatedElements.map(getTextContent))).toEqual(
      new Set(['Art. X, Sec. 1', 'Election of wardens']),
    );
  });

  it('moves one section per 6 pt in a slow drag', async () => {
    const app = await renderApp('/reader/III-1');

    const pan = await touchSlider('III-1');
    for (const distance of [6, 12]) await pan.moveTouch({ x: getSliderX('III-1') + distance }, 200);
    await pan.releaseTouch();

    expect(app.getPathname()).toBe('/reader/III-3');
  });

  it('ignores a tap on the track', async () => {
    const app = await renderApp('/reader/III-1');

    const pan = await touchSlider('X-1');
    await pan.releaseTouch();

    expect(app.getPathname()).toBe('/reader/III-1');
  });

  it('ignores a drag that the system cancels', async () => {
    const app = await renderApp('/reader/III-1');

    const pan = await dragSlider('III-1', 'X-1');
    await pan.cancelTouch();

    expect(app.getPathname()).toBe('/reader/III-1');
  });

  it('returns to the section and scroll offset that a jump left', async () => {
    const app = await renderApp('/reader/VIII-2');
    const page = await layOutPage();
    await page.scrollToOffset(400);
    await pressElement(getParagraphs()[2]);
    await jumpWithSlider('VIII-2', 'II-1');

    await pressButton('Back to Art. VIII, Sec. 2');
    await layOutPage();

    expect(app.getPathname()).toBe('/reader/VIII-2');
    expect(getRequestedPageOffset()).toBe(400);
  });

  it('removes "Back to" after Next', async () => {
    await renderApp('/reader/III-1');
    await jumpWithSlider('III-1', 'X-1');

    await pressButton('Next section');

    expect(queryButton(/^Back to/)).toBeNull();
  });

  it('offers no "Back to" when a drag ends on the current section', async () => {
    await renderApp('/reader/III-1');

    await jumpWithSlider('III-1', 'III-1');

    expect(queryButton(/^Back to/)).toBeNull();
  });

  it.each([
    ['increment', 'III-1', 'Art. III, Sec. 2'],
    ['decrement', 'III-1', 'Art. II, Sec. 2'],
    ['decrement', 'PRE', 'Preamble'],
    ['increment', 'XII-1', 'Art. XII, Sec. 1'],
  ])('after the action "%s" on %s has the value "%s"', async (actionName, sectionId, text) => {
    await renderApp(`/reader/${sectionId}`);

    await runAccessibilityAction(getSlider(), actionName);

    expect(getSlider()).toHaveAccessibilityValue({ text });
  });
});
