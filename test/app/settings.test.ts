import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import userDataV1 from '../fixtures/userDataV1.json';
import { pressButton, pressRadio, pressTab } from '../support/events';
import { getHeading, SAVE_ERROR_MESSAGE } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';

const TEXT_COLORS = { light: '#1B1F2A', dark: '#ECE9E1' };

describe('display', () => {
  afterEach(() => {
    jest.mocked(useColorScheme).mockReturnValue('light');
  });

  it('has the first-run defaults', async () => {
    await renderApp('/settings');

    for (const name of ['Medium', 'Serif', 'Paper', 'System']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  it.each([
    ['Small', 15],
    ['Medium', 17],
    ['Large', 20],
    ['Extra large', 23],
  ])('previews the size %s at %i pt', async (name, fontSize) => {
    await renderApp('/settings');

    await pressRadio(name);

    expect(screen.getByText('The islands are a league of harbors.')).toHaveStyle({ fontSize });
  });

  it.each([
    ['Dark', 'light', 'dark'],
    ['Light', 'dark', 'light'],
    ['System', 'dark', 'dark'],
    ['System', 'light', 'light'],
  ] as const)(
    'with the theme %s on a %s system is %s',
    async (name, systemScheme, expectedScheme) => {
      jest.mocked(useColorScheme).mockReturnValue(systemScheme);
      await renderApp('/settings');

      await pressRadio(name);

      expect(getHeading('Settings')).toHaveStyle({ color: TEXT_COLORS[expectedScheme] });
    },
  );

  it('keeps the paper tone in the Reader under the dark theme', async () => {
    const app = await renderApp('/settings');

    await pressRadio('Dark');
    await restartApp(app, '/reader/X-1');

    expect(screen.getByText('Each cove elects a warden.')).toHaveStyle({ color: '#1F2129' });
  });
});

describe.each([
  {
    label: 'Clear recent reading',
    title: 'Clear 3 recently read sections?',
    confirmLabel: 'Clear',
    emptyMessage: 'No recent reading to clear',
    removedKeys: ['recentReads'],
  },
  {
    label: 'Clear search history',
    title: 'Clear 2 recent searches?',
    confirmLabel: 'Clear',
    emptyMessage: 'No search history to clear',
    removedKeys: ['recentSearches'],
  },
  {
    label: 'Delete all notes and pins',
    title: 'Delete 2 notes and 3 pins?',
    confirmLabel: 'Delete',
    emptyMessage: 'No notes or pins to delete',
    removedKeys: [
      'pins',
      'note:III-1',
      'note:XX-9',
      'note:X-1',
      'draft:X-1',
      'draft:V-1',
      'recovery:note:IV-1:1',
    ],
  },
])('$label', ({ label, title, confirmLabel, emptyMessage, removedKeys }) => {
  const storedValues = { ...userDataV1, 'recovery:note:IV-1:1': '{"vers' };

  async function openConfirmation() {
    const { userStore } = await renderApp('/settings', { storedValues });
    await pressButton(label);
    return userStore;
  }

  it('asks with the counts in storage', async () => {
    await openConfirmation();

    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('removes only its own keys', async () => {
    const userStore = await openConfirmation();

    await pressButton(confirmLabel);

    expect(Object.keys(storedValues).filter((key) => !userStore.values.has(key))).toEqual(
      removedKeys,
    );
  });

  it('changes nothing on Cancel', async () => {
    const userStore = await openConfirmation();

    await pressButton('Cancel');

    expect(Object.fromEntries(userStore.values)).toEqual(storedValues);
  });

  it('reports a failed write', async () => {
    const userStore = await openConfirmation();
    userStore.failWrites();

    await pressButton(confirmLabel);

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('says when there is nothing to remove', async () => {
    await renderApp('/settings');

    await pressButton(label);

    expect(screen.getByText(emptyMessage)).toBeOnTheScreen();
  });
});

it('empties the Pinned and Notes lists after deleting all notes and pins', async () => {
  await renderApp('/settings', { storedValues: userDataV1 });

  await pressButton('Delete all notes and pins');
  await pressButton('Delete');

  await pressTab('Pinned');
  expect(getHeading('Pin a section from the reader')).toBeOnTheScreen();
  await pressTab('Notes');
  expect(getHeading('Notes you write appear here')).toBeOnTheScreen();
});

it('shows the notices, the source edition and the text version on About', async () => {
  await renderApp('/settings');

  await pressButton('About Batayan');

  for (const statement of [
    /not affiliated with or endorsed by the Philippine government/,
    'No legal advice',
    'The official text prevails',
    'Source edition',
    '1 correction',
    /Text version [0-9a-f]{8}$/,
    /model-written study aids/,
    /Ordinance .* is not included/,
    /sends nothing anywhere/,
  ]) {
    expect(screen.getByText(statement)).toBeOnTheScreen();
  }
});
