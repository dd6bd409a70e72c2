import { randomUUID } from 'node:crypto';

import { FakeScreenReader } from './FakeScreenReader';
import type { MemoryUserStore } from './MemoryUserStore';
import { fixtureContent } from '../fixtures/content';

export function createFakeServices(userStore: MemoryUserStore, loadContent = () => fixtureContent) {
  const backButtonHandlers = new Set<() => void>();
  return {
    loadContent,
    userStore,
    generateId: randomUUID,
    copyText: jest.fn(async (_text: string) => {}),
    shareText: jest.fn(async (_text: string) => {}),
    hideSplashScreen: jest.fn(),
    screenReader: new FakeScreenReader(),
    backButtonHandlers,
    interceptBackButton(handler: () => void) {
      backButtonHandlers.add(handler);
      return () => void backButtonHandlers.delete(handler);
    },
  };
}
