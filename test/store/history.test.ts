import type { UserDataStore } from '@/store/createUserDataStore';

import { startStore } from './storeHelpers';

function getRecentIds({ state }: UserDataStore) {
  return state.getState().recentReads.map(({ sectionId }) => sectionId);
}

function getSearches({ state }: UserDataStore) {
  return state.getState().recentSearches.map(({ query, scope }) => `${scope}/${query}`);
}

describe('recent reads', () => {
  it('move a reopened section to the top', async () => {
    const { actions, userStore } = await startStore();
    await Promise.all(['I', 'V-1', 'X-1', 'I'].map(actions.recordRecentRead));
    expect(getRecentIds(await startStore(userStore))).toEqual(['I', 'X-1', 'V-1']);
  });

  it('keep the newest 30', async () => {
    const store = await startStore();
    for (let number = 1; number <= 32; number++) {
      await store.actions.recordRecentRead(`VI-${number}`);
    }
    const sectionIds = getRecentIds(store);
    expect([sectionIds.length, sectionIds[0], sectionIds.at(-1)]).toEqual([30, 'VI-32', 'VI-3']);
  });
});

describe('recent searches', () => {
  it('move a duplicate that differs in case and spacing to the top', async () => {
    const { actions, userStore } = await startStore();
    for (const query of ['due process', 'bail', ' Due \u00a0 PROCESS\n']) {
      await actions.recordRecentSearch(query, 'all');
    }
    expect(getSearches(await startStore(userStore))).toEqual(['all/Due PROCESS', 'all/bail']);
  });

  it('keep the newest 20', async () => {
    const store = await startStore();
    for (let number = 1; number <= 22; number++) {
      await store.actions.recordRecentSearch(`q${number}`, 'all');
    }
    const searches = getSearches(store);
    expect([searches.length, searches[0], searches.at(-1)]).toEqual([20, 'all/q22', 'all/q3']);
  });

  it('ignore a blank query', async () => {
    const store = await startStore();
    await store.actions.recordRecentSearch('  ', 'all');
    expect(getSearches(store)).toEqual([]);
  });

  it('treat one query in two scopes as separate entries', async () => {
    const store = await startStore();
    await store.actions.recordRecentSearch('land', 'all');
    await store.actions.recordRecentSearch('land', 'economy');
    await store.actions.removeRecentSearch('LAND ', 'economy');
    expect(getSearches(store)).toEqual(['all/land']);
  });
});

it.each([
  [0.6, 0.6],
  [-0.2, 0],
  [1.3, 1],
  [Infinity, 1],
  [NaN, 0],
])('saves scrollFraction %d as %d', async (scrollFraction, expectedFraction) => {
  const store = await startStore();
  await store.actions.saveReadingPosition('I', scrollFraction);
  for (const { state } of [store, await startStore(store.userStore)]) {
    expect(state.getState().readingPosition?.scrollFraction).toBe(expectedFraction);
  }
});
