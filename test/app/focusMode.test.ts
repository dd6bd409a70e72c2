import { act, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, pressElement } from '../support/events';
import { performSwipe } from '../support/gestures';
import { findClosest, getButton, queryButton } from '../support/queries';
import { getParagraphs, getRequestedPageOffset, layOutPage } from '../support/reader';
import { renderApp, restartApp } from '../support/renderApp';

const HINT = 'Tap the page to bring the controls back';
const CONTROL_LABELS = ['More actions', 'Next section'];

function getVisibleControls() {
  return CONTROL_LABELS.filter((label) => queryButton(label));
}

function pressPage() {
  return pressElement(getParagraphs()[0]);
}

async function renderLongSection(queryString = '') {
  const app = await renderApp(`/reader/VIII-2${queryString}`);
  return { app, page: await layOutPage() };
}

describe('a tap on the page', () => {
  it('hides the controls, and a second tap shows them', async () => {
    await renderLongSection();

    await pressPage();
    expect(getVisibleControls()).toEqual([]);

    await pressPage();
    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });

  it('hides the status bar', async () => {
    await renderLongSection();

    await pressPage();

    const nativeScreen = findClosest(getParagraphs()[0], (props) => 'statusBarHidden' in props);
    expect(nativeScreen).toHaveProp('statusBarHidden', true);
  });

  it('makes the fading controls ignore touches', async () => {
    const { app } = await renderLongSection();
    const nextButton = getButton('Next section');

    await userEvent.press(getParagraphs()[0]);
    await userEvent.press(nextButton);

    expect(app.getPathname()).toBe('/reader/VIII-2');
  });

  it('does not change the padding above the text', async () => {
    await renderLongSection();

    await pressPage();

    expect(screen.getByTestId('reader-heading')).toHaveStyle({ paddingTop: 50 });
  });
});

describe('scrolling', () => {
  it('hides the controls when the user scrolls down', async () => {
    const { page } = await renderLongSection();

    await page.scrollToOffset(40);

    expect(getVisibleControls()).toEqual([]);
  });

  it('keeps the controls when the user scrolls up', async () => {
    const { page } = await renderLongSection('?scrollFraction=0.6');

    await page.scrollToOffset(300);

    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });

  it('keeps the controls when an overscroll at the top rebounds', async () => {
    const { page } = await renderLongSection();

    for (const offset of [-80, -30, 0]) await page.scrollToOffset(offset);

    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });

  it.each([
    ['a restored position', '?scrollFraction=0.6'],
    ['a search match', '?query=nets'],
    ['a pinpoint citation', '?paragraphIndex=4'],
  ])('keeps the controls when the app scrolls to %s', async (_description, queryString) => {
    const { page } = await renderLongSection(queryString);
    expect(getRequestedPageOffset()).toBeGreaterThan(500);

    await page.scrollToOffset(getRequestedPageOffset());

    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });

  it('keeps a progress marker that equals the scroll fraction', async () => {
    const { page } = await renderLongSection();

    await page.scrollToOffset(250);
    await advanceTime(300);

    expect(screen.getByTestId('progress-marker')).toHaveAnimatedStyle({
      transform: [{ scaleX: 0.25 }],
    });
  });

  it('causes no React commit while the controls are hidden', async () => {
    const { app, page } = await renderLongSection();
    await page.scrollToOffset(40);
    await advanceTime(300);
    expect(app.onCommit).toHaveBeenCalled();
    app.onCommit.mockClear();

    for (let offset = 60; offset <= 1000; offset += 20) {
      await page.scrollToOffset(offset);
      await advanceTime(16);
    }

    expect(app.onCommit).toHaveBeenCalledTimes(0);
  });
});

it('stays in Focus mode when a swipe opens the next section', async () => {
  const { app } = await renderLongSection();
  await pressPage();

  await performSwipe('page-swipe', { translationX: -100 });

  expect(app.getPathname()).toBe('/reader/IX-A-1');
  expect(getVisibleControls()).toEqual([]);
});

describe('hint', () => {
  it('appears the first time the controls hide', async () => {
    await renderLongSection();

    await pressPage();

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('does not appear again after a restart', async () => {
    const { app } = await renderLongSection();
    await pressPage();

    await restartApp(app, '/reader/III-1');
    await pressPage();

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('screen reader', () => {
  it('keeps the controls after a tap and a downward scroll', async () => {
    const { app, page } = await renderLongSection();
    await act(() => app.screenReader.setEnabled(true));

    await pressPage();
    await page.scrollToOffset(400);

    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });

  it('shows hidden controls when it is turned on', async () => {
    const { app } = await renderLongSection();
    await pressPage();

    await act(() => app.screenReader.setEnabled(true));

    expect(getVisibleControls()).toEqual(CONTROL_LABELS);
  });
});
