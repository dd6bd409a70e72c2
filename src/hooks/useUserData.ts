import { createContext } from 'react';
import { useStore } from 'zustand';

import type { UserDataStore } from '@/store/createUserDataStore';
import type { UserDataActions, UserDataState } from '@/types/userDataStore';

import { useRequiredContext } from './useRequiredContext';

export const UserDataContext = createContext<UserDataStore | null>(null);

function useUserDataStore(): UserDataStore {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}

export function useUserData<Value>(selectValue: (state: UserDataState) => Value): Value {
  return useStore(useUserDataStore().state, selectValue);
}

export function useUserDataActions(): UserDataActions {
  return useUserDataStore().actions;
}

export function useIsPinned(sectionId: string): boolean {
  return useUserData((state) => state.pins.some((pin) => pin.sectionId === sectionId));
}

export function useHasNote(sectionId: string): boolean {
  return useUserData((state) => state.notes.has(sectionId));
}
