import { screen } from '@testing-library/react-native';

import { serializeData, startStore, TIMESTAMP } from '../store/storeHelpers';
import {
  advanceTime,
  changeAppState,
  pressButton,
  pressElement,
  pressSystemBack,
  pressTab,
} from '../support/events';
import { getButton, getListedCitations, queryButton } from '../support/queries';
import { getRequestedPageOffset, layOutPage } from '../support/reader';
import { renderApp, restartApp, type RenderedApp } from '../support/renderApp';

function createPositionValues(sectionId: string) {
  return { readingPosition: serializeData({ sectionId, scrollFraction: 0.6, savedAt: TIMESTAMP }) };
}

async function readStoredPosition({ userStore }: RenderedApp) {
  return (await startStore(userStore)).state.getState().readingPosition;
}

async function renderScrolledSection(offset: number) {
  const app = await renderApp('/reader/VIII-2');
  const page = await layOutPage();
  await page.scrollToOffset(offset);
  return app;
}

async function renderStackedReaders() {
  const app = await renderApp('/reader/III-3');
  await layOutPage();
  await pressElement(screen.getByRole('link'));
  await layOutPage();
  return app;
}

async function openRecentList(app: RenderedApp) {
  await pressSystemBack(app);
  await pressTab('Pinned');
  await pressTab('Recent');
}

describe('reading position', () => {
  it('keeps the restored text in view when the paragraphs reflow', async () => {
    await renderApp('/reader/VIII-2?scrollFraction=0.45');
    await layOutPage();

    await layOutPage(400);

    expect(getRequestedPageOffset()).toBe(850);
  });

  it('reopens a section that fit the screen at its top, though it no longer fits', async () => {
    const app = await renderApp('/reader/III-1');
    await layOutPage();
    await pressSystemBack(app);

    await pressButton(/^Continue reading/);
    await layOutPage(900);

    expect(getRequestedPageOffset()).toBe(0);
  });

  it('is saved on leaving the Reader', async () => {
    const app = await renderScrolledSection(300);

    await pressSystemBack(app);

    expect(getButton(/^Continue reading, Art\. VIII, Sec\. 2,.* 30% read$/)).toBeOnTheScreen();
  });

  it.each(['background', 'inactive'] as const)(
    'is saved in the app state "%s"',
    async (appState) => {
      const app = await renderScrolledSection(450);
      expect(await readStoredPosition(app)).toBeNull();

      await changeAppState(appState);

      expect(await readStoredPosition(app)).toMatchObject({
        sectionId: 'VIII-2',
        scrollFraction: 0.45,
      });
    },
  );

  it('survives a crash once scrolling has stopped', async () => {
    const app = await renderScrolledSection(800);

    await advanceTime(250);
    await restartApp(app);

    expect(screen.getByText('80% read')).toBeOnTheScreen();
  });

  it('is 100% for a section that fits the screen, which reopens at its top', async () => {
    await renderApp('/reader/X-1');
    await layOutPage();
    await pressButton('Back');

    await pressButton(/100% read$/);
    await layOutPage();

    expect(getRequestedPageOffset()).toBe(0);
  });

  it('is written only by the focused Reader', async () => {
    const app = await renderStackedReaders();
    const setValue = jest.spyOn(app.userStore, 'set');

    await changeAppState('background');

    expect(setValue.mock.calls).toEqual([['readingPosition', expect.stringContaining('"III-2"')]]);
  });

  it('returns to the Reader that Back uncovers', async () => {
    const app = await renderStackedReaders();

    await pressButton('Back');

    expect(await readStoredPosition(app)).toMatchObject({ sectionId: 'III-3' });
  });

  it('is unchanged when the user leaves before the page is measured', async () => {
    await renderApp('/', { storedValues: createPositionValues('VIII-2') });

    await pressButton(/^Continue reading/);
    await pressButton('Back');

    expect(screen.getByText('60% read')).toBeOnTheScreen();
  });

  it('is hidden, not deleted, when its sectionId is unknown', async () => {
    const app = await renderApp('/', { storedValues: createPositionValues('XX-9') });

    expect(queryButton(/^Continue reading/)).toBeNull();
    expect(await readStoredPosition(app)).toMatchObject({ sectionId: 'XX-9' });
  });
});

describe('recent reading', () => {
  it.each([
    [2999, []],
    [3000, ['Art. III, Sec. 1']],
  ])('after %i ms in the Reader lists %j', async (durationMs, expectedCitations) => {
    const app = await renderApp('/reader/III-1');

    await advanceTime(durationMs);
    await openRecentList(app);

    expect(getListedCitations()).toEqual(expectedCitations);
  });

  it('moves a reopened section to the top', async () => {
    const app = await renderApp('/reader/III-1');

    for (const label of ['Next section', 'Previous section']) {
      await advanceTime(3000);
      await pressButton(label);
    }
    await advanceTime(3000);
    await openRecentList(app);

    expect(getListedCitations()).toEqual(['Art. III, Sec. 1', 'Art. III, Sec. 2']);
  });

  it('omits a section that another screen covers', async () => {
    const app = await renderStackedReaders();

    await advanceTime(3000);
    await pressButton('Back');
    await openRecentList(app);

    expect(getListedCitations()).toEqual(['Art. III, Sec. 2']);
  });

  it('updates the relative time while the list is open', async () => {
    const app = await renderApp('/reader/III-1');
    await advanceTime(3000);
    await openRecentList(app);
    expect(screen.getByText('Just now')).toBeOnTheScreen();

    await advanceTime(120_000);

    expect(screen.getByText('2 minutes ago')).toBeOnTheScreen();
  });

  it('hides, and keeps, an entry with an unknown sectionId', async () => {
    const recentReads = serializeData([{ sectionId: 'XX-9', openedAt: TIMESTAMP }]);
    const app = await renderApp('/reader/X-1', { storedValues: { recentReads } });

    await advanceTime(3000);
    await openRecentList(app);

    expect(getListedCitations()).toEqual(['Art. X, Sec. 1']);
    expect(app.userStore.values.get('recentReads')).toContain('"XX-9"');
  });
});
