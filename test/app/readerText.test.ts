import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressButton, pressElement, pressRadio, runAccessibilityAction } from '../support/events';
import { getHeading, getListedCitations, getTextContent, getTexts } from '../support/queries';
import {
  getParagraphs,
  getRequestedPageOffset,
  layOutPage,
  openParagraphMenu,
  selectMoreAction,
} from '../support/reader';
import { renderApp } from '../support/renderApp';

describe('paragraphs', () => {
  it('sets an enumerator apart from its text', async () => {
    await renderApp('/reader/VIII-2');

    const texts = within(getParagraphs()[3]).getAllByText(/./).map(getTextContent);

    expect(texts).toEqual(['(a)', 'Cases about anchors.']);
  });

  it('indents lettered items and a paragraph that continues an item', async () => {
    await renderApp('/reader/VIII-2');

    const paddings = getParagraphs().map(
      ({ props }) => StyleSheet.flatten(props.style).paddingLeft,
    );

    expect(paddings.flatMap((padding, index) => (padding > paddings[0] ? index : []))).toEqual([
      3, 4, 6,
    ]);
  });

  it('keeps the same paragraph under the header when the text size changes', async () => {
    await renderApp('/reader/VIII-2?scrollFraction=1');
    const page = await layOutPage(200);
    await page.scrollToOffset(650);

    await pressButton('More actions');
    await pressRadio('Extra large');
    await pressButton('Close');
    await layOutPage(300);

    expect(getRequestedPageOffset()).toBe(950);
  });
});

describe('More menu', () => {
  const quotation = '1987 Const., Art. X, Sec. 1\n\nEach cove elects a warden.';

  it('copies the citation, a blank line and the text', async () => {
    const app = await renderApp('/reader/X-1');

    await selectMoreAction('Copy text');

    expect(app.copyText.mock.calls).toEqual([[quotation]]);
    expect(screen.getByText('Text copied')).toBeOnTheScreen();
  });

  it('shares the same content', async () => {
    const app = await renderApp('/reader/X-1');

    await selectMoreAction('Share');

    expect(app.shareText.mock.calls).toEqual([[quotation]]);
  });

  it.each([
    ['Copy text', 'copyText', "Couldn't copy, try again"],
    ['Share', 'shareText', "Couldn't share, try again"],
  ] as const)('reports a failure of "%s"', async (label, serviceName, message) => {
    const app = await renderApp('/reader/X-1');
    app[serviceName].mockRejectedValueOnce(new Error('Simulated failure'));

    await selectMoreAction(label);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('paragraph menu', () => {
  const citation = '1987 Const., Art. VIII, Sec. 2(2)(a)';

  it.each([
    ['Copy citation', 'copyText', citation],
    ['Copy paragraph', 'copyText', `${citation}\n\n(a) Cases about anchors.`],
    ['Share paragraph', 'shareText', `${citation}\n\n(a) Cases about anchors.`],
  ] as const)('"%s" uses the pinpoint citation', async (label, serviceName, expectedText) => {
    const app = await renderApp('/reader/VIII-2');

    await openParagraphMenu(3);
    await pressButton(new RegExp(`^${label}`));

    expect(app[serviceName].mock.calls).toEqual([[expectedText]]);
  });

  it('opens from an accessibility action', async () => {
    await renderApp('/reader/VII-1');

    await runAccessibilityAction(getParagraphs()[2], 'Copy or share paragraph');

    expect(getHeading('Art. VII, Sec. 1, par. 3')).toBeOnTheScreen();
  });
});

describe('cross-reference', () => {
  it('pushes its target, so that Back returns to the same page', async () => {
    const app = await renderApp('/reader/III-3');
    const originPage = screen.getByTestId('reader-page');

    await pressElement(screen.getByRole('link', { name: 'the preceding section' }));
    expect(app.getPathname()).toBe('/reader/III-2');

    await pressButton('Back');
    expect(originPage).toBeVisible();
  });

  it('opens from an accessibility action', async () => {
    const app = await renderApp('/reader/III-3');

    await runAccessibilityAction(getParagraphs()[1], 'Open the preceding section');

    expect(app.getPathname()).toBe('/reader/III-2');
  });
});

describe('edition note', () => {
  it.each([
    ['VII-1', ['Editions differ. The source edition reads “six days” for “sixty days”.']],
    ['III-1', []],
  ])('of %s is %j', async (sectionId, expectedTexts) => {
    await renderApp(`/reader/${sectionId}`);

    expect(getTexts(/source edition/)).toEqual(expectedTexts);
  });
});

describe('topics under the text', () => {
  const topicPattern = /^(Anchors|Appeals|Nets|Pilots|Rulings|Tide tables|Tribunal)$/;

  it('shows six, and the rest on request', async () => {
    await renderApp('/reader/VIII-2');
    expect(getTexts(topicPattern)).toHaveLength(6);

    await pressButton('Show 1 more');

    expect(getTexts(topicPattern)).toHaveLength(7);
  });

  it('leads to the related sections', async () => {
    await renderApp('/reader/III-1');

    await pressButton('Due process');

    expect(getListedCitations()).toEqual(['Art. III, Sec. 1', 'Art. VIII, Sec. 1']);
  });
});
