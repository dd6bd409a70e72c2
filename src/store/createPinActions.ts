import type { StoreApi } from 'zustand/vanilla';

import type { Pin } from '@/types/userData';
import type { UserDataActions, UserDataState } from '@/types/userDataStore';

import type { PersistedField } from './createPersistedField';

type PinActions = Pick<UserDataActions, 'togglePin' | 'removePin' | 'restorePin'>;

export function createPinActions(
  state: StoreApi<UserDataState>,
  pinsField: PersistedField<readonly Pin[]>,
): PinActions {
  // Includes removed pins, because `restorePin` can insert them again.
  let latestPinTimeMs = 0;

  function updatePins(
    computePins: (storedPins: readonly Pin[]) => readonly Pin[],
  ): Promise<readonly Pin[]> {
    return pinsField.updateData((pins) => {
      latestPinTimeMs = Math.max(latestPinTimeMs, ...pins.map(getPinTimeMs));
      return computePins(pins);
    });
  }

  /** `pinnedAt` determines the order, so it increases even when the clock does not. */
  function createPin(sectionId: string): Pin {
    const pinTimeMs = Math.max(Date.now(), latestPinTimeMs + 1);
    return { sectionId, pinnedAt: new Date(pinTimeMs).toISOString() };
  }

  return {
    togglePin: async (sectionId) => {
      // The state decides the direction: after a failed read, storage has pins that are not shown.
      const nextPins = await updatePins((pins) =>
        hasPin(state.getState().pins, sectionId)
          ? excludePin(pins, sectionId)
          : insertPin(pins, createPin(sectionId)),
      );
      return hasPin(nextPins, sectionId);
    },
    removePin: async (sectionId) => {
      await updatePins((pins) => excludePin(pins, sectionId));
    },
    restorePin: async (pin) => {
      await updatePins((pins) => insertPin(pins, pin));
    },
  };
}

function getPinTimeMs(pin: Pin): number {
  return Date.parse(pin.pinnedAt);
}

function hasPin(pins: readonly Pin[], sectionId: string): boolean {
  return pins.some((pin) => pin.sectionId === sectionId);
}

function excludePin(pins: readonly Pin[], sectionId: string): readonly Pin[] {
  return pins.filter((pin) => pin.sectionId !== sectionId);
}

function insertPin(pins: readonly Pin[], newPin: Pin): readonly Pin[] {
  if (hasPin(pins, newPin.sectionId)) return pins;
  const newPinTimeMs = getPinTimeMs(newPin);
  const index = pins.filter((pin) => getPinTimeMs(pin) >= newPinTimeMs).length;
  return [...pins.slice(0, index), newPin, ...pins.slice(index)];
}
