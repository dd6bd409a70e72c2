import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fireLayout,
  pressButton,
  replaceText,
  runAccessibilityAction,
} from '../support/events';
import { beginPan } from '../support/gestures';
import {
  getButton,
  getHeading,
  getListedCitations,
  getTextContent,
  getTexts,
} from '../support/queries';
import { getRequestedOffsets } from '../support/reader';
import { renderApp } from '../support/renderApp';

function getRail() {
  return screen.getByRole('adjustable', { name: 'Jump to letter' });
}

function getLetterHeadings() {
  return screen.getAllByRole('heading', { name: /^[A-Z]$/ }).map(getTextContent);
}

function enterFilter(filterText: string) {
  return replaceText('Filter topics', filterText);
}

/** Each letter has 20 pt of the rail. */
async function touchRail(y: number) {
  await fireLayout(getRail(), { height: 520 });
  return beginPan('letter-rail', { y });
}

beforeEach(() => renderApp('/topics'));

it('groups the topics under their letters', () => {
  expect(getLetterHeadings().slice(0, 4)).toEqual(['A', 'C', 'D', 'E']);
});

it('lists the sections of a topic, with the governing one first', async () => {
  await pressButton(/^Elections/);

  expect(getListedCitations()).toEqual(['Art. IX-C, Sec. 2', 'Art. IX-C, Sec. 1']);
});

describe('filter', () => {
  it('ignores letter case and surrounding spaces', async () => {
    await enterFilter('  REGAL ');

    expect(getLetterHeadings()).toEqual(['R']);
    expect(getButton(/^Regalian doctrine/)).toBeOnTheScreen();
  });

  it('shows the alias that matched', async () => {
    await enterFilter('comelec');

    expect(getButton(/^Elections/)).toHaveTextContent(/Also “COMELEC”/);
  });

  it('lists alias matches after label matches', async () => {
    await enterFilter('n');

    expect(getTexts(/^(Nets|Related|Citizenship)$/)).toEqual(['Nets', 'Related', 'Citizenship']);
  });

  it('shows an empty state that restores the list', async () => {
    await enterFilter('xyzq');
    expect(getHeading('No topic matches.')).toBeOnTheScreen();

    await pressButton('Show all topics');

    expect(getButton(/^Anchors/)).toBeOnTheScreen();
  });
});

describe('letter rail', () => {
  it('scrolls to the first topic of a tapped letter', async () => {
    const pan = await touchRail(70);
    await pan.releaseTouch();
    await advanceTime(300);

    // FlashList's Jest setup measures each row as 100 pt, and six topics precede D.
    expect(getRequestedOffsets('topic-list').at(-1)).toBe(600);
  });

  it('follows a drag', async () => {
    const pan = await touchRail(10);

    await pan.moveTouch({ y: 90 });

    expect(getRail()).toHaveAccessibilityValue({ text: 'E' });
  });

  it('skips a letter without topics when a screen reader increments it', async () => {
    await runAccessibilityAction(getRail(), 'increment');

    expect(getRail()).toHaveAccessibilityValue({ text: 'C' });
  });
});
