import type { UserDataStore } from '@/store/createUserDataStore';

import { createPinValues, getPinnedIds, startStore, startStoreWithValues } from './storeHelpers';

function togglePins({ actions }: UserDataStore, sectionIds: string[]) {
  return Promise.all(sectionIds.map(actions.togglePin));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T00:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

it('stores three quick pins whose writes are slow, newest first', async () => {
  const store = await startStore();
  store.userStore.delayWrites(300, 200, 100);
  await Promise.all([togglePins(store, ['I', 'V-1', 'II-1']), jest.runAllTimersAsync()]);
  expect(getPinnedIds(await startStore(store.userStore))).toEqual(['II-1', 'V-1', 'I']);
});

it('alternates across concurrent toggles of one section', async () => {
  const store = await startStore();
  expect(await togglePins(store, ['I', 'I', 'I'])).toEqual([true, false, true]);
  expect(getPinnedIds(store)).toEqual(['I']);
});

it('puts a new pin first when the clock is behind the stored pins', async () => {
  jest.setSystemTime(0);
  const store = await startStoreWithValues(createPinValues(['I']));
  await store.actions.togglePin('V-1');
  expect(getPinnedIds(store)).toEqual(['V-1', 'I']);
});

describe('restorePin', () => {
  it.each([0, 1, 2])('restores index %i among pins made in one millisecond', async (index) => {
    const store = await startStore();
    await togglePins(store, ['I', 'V-1', 'II-1']);
    const pin = store.state.getState().pins[index];
    await store.actions.removePin(pin.sectionId);
    await store.actions.restorePin(pin);
    expect(getPinnedIds(store)).toEqual(['II-1', 'V-1', 'I']);
  });

  it('restores below a pin that was made meanwhile, after the clock moved back', async () => {
    const store = await startStoreWithValues(createPinValues(['V-1', 'I']));
    const [removedPin] = store.state.getState().pins;
    await store.actions.removePin('V-1');
    jest.setSystemTime(0);
    await store.actions.togglePin('X-1');
    await store.actions.restorePin(removedPin);
    expect(getPinnedIds(store)).toEqual(['X-1', 'V-1', 'I']);
  });

  it('does not duplicate a section that was pinned again', async () => {
    const store = await startStoreWithValues(createPinValues(['I']));
    const [removedPin] = store.state.getState().pins;
    await togglePins(store, ['I', 'I']);
    await store.actions.restorePin(removedPin);
    expect(getPinnedIds(store)).toEqual(['I']);
  });
});
