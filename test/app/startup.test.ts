import { act, screen } from '@testing-library/react-native';

import { MemoryUserStore } from '../fakes/MemoryUserStore';
import { fixtureContent } from '../fixtures/content';
import userDataV1 from '../fixtures/userDataV1.json';
import { serializeData } from '../store/storeHelpers';
import { takeConsoleMessages } from '../support/consoleMessages';
import { getHeading } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function renderWithPendingSettings() {
  const { promise, resolve } = Promise.withResolvers<string>();
  const userStore = new MemoryUserStore();
  userStore.get = async (key) => (key === 'settings' ? promise : null);
  return { app: await renderApp('/', { userStore }), resolveSettings: resolve };
}

async function renderWithUnreadableContent() {
  const loadContent = () => {
    throw new Error('Truncated asset');
  };
  const app = await renderApp('/', { loadContent, storedValues: userDataV1 });
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('Truncated asset')]);
  return app;
}

describe('splash screen', () => {
  it('stays while the settings are loading', async () => {
    const { app } = await renderWithPendingSettings();

    expect(app.hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByText('1987 Constitution')).toBeNull();
  });

  it('hides once the first screen has the stored theme', async () => {
    const { app, resolveSettings } = await renderWithPendingSettings();

    await act(() => resolveSettings(serializeData({ theme: 'dark' })));

    expect(app.hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getHeading('1987 Constitution')).toHaveStyle({ color: '#ECE9E1' });
  });
});

describe('unreadable content', () => {
  it('replaces the splash screen with an error screen', async () => {
    const app = await renderWithUnreadableContent();

    expect(getHeading('The text couldn’t be opened')).toBeOnTheScreen();
    expect(app.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('leaves user data unchanged', async () => {
    const app = await renderWithUnreadableContent();

    expect(Object.fromEntries(app.userStore.values)).toEqual(userDataV1);
  });
});

describe('integrity check', () => {
  it('logs a section count mismatch and shows a notice on About', async () => {
    await renderApp('/about', {
      loadContent: () => ({ ...fixtureContent, expectedSectionCount: 21 }),
    });

    expect(screen.getByText('Content may be incomplete')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      'Content integrity check failed: Expected 21 sections, found 20',
    ]);
  });

  it('shows no notice for complete content', async () => {
    await renderApp('/about');

    expect(getHeading('Batayan')).toBeOnTheScreen();
    expect(screen.queryByText('Content may be incomplete')).toBeNull();
  });
});

it('shows an error screen when a screen throws during its first render', async () => {
  const sections = fixtureContent.asset.sections.map((section) => ({
    ...section,
    text: null as never,
  }));
  const loadContent = () => ({ ...fixtureContent, asset: { ...fixtureContent.asset, sections } });

  const app = await renderApp('/reader/I', { loadContent });

  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(app.hideSplashScreen).toHaveBeenCalled();
  expect(takeConsoleMessages()).toContainEqual(expect.stringContaining('TypeError'));
});

it('opens with the default settings when every read fails', async () => {
  const userStore = new MemoryUserStore(userDataV1);
  userStore.failReads();

  await renderApp('/settings', { userStore });

  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});
