import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type PropsWithChildren } from 'react';
import { setUpTests } from 'react-native-reanimated';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/types/services';

import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryUserStore } from '../fakes/MemoryUserStore';

// expo-router's testing library installs Reanimated's mock, which resets shared values on render.
jest.dontMock('react-native-reanimated');
setUpTests();

interface AppOptions {
  storedValues?: Record<string, string>;
  userStore?: MemoryUserStore;
  loadContent?: Services['loadContent'];
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Starts the whole app at `initialUrl`, on fake services and fake timers. */
export async function renderApp(initialUrl = '/', options: AppOptions = {}) {
  const { storedValues, userStore = new MemoryUserStore(storedValues), loadContent } = options;
  const services = createFakeServices(userStore, loadContent);
  const onCommit = jest.fn();

  function Providers({ children }: PropsWithChildren) {
    return (
      <Profiler id="app" onRender={onCommit}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    );
  }

  const { getPathname, unmount } = await renderRouter('src/app', {
    initialUrl,
    wrapper: Providers,
  });
  return { ...services, onCommit, getPathname, unmount };
}

/** Copies storage before unmounting, because a terminated process runs no effect cleanup. */
export async function restartApp(app: RenderedApp, initialUrl = '/') {
  const storedValues = Object.fromEntries(app.userStore.values);
  await app.unmount();
  return renderApp(initialUrl, { storedValues });
}
