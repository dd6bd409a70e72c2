import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { deviceServices } from '@/services/device/deviceServices';

void SplashScreen.preventAutoHideAsync();

function Providers({ children }: PropsWithChildren): ReactNode {
  return <ServicesContext value={deviceServices}>{children}</ServicesContext>;
}

function App(): ReactNode {
  return <ExpoRoot context={require.context('./src/app')} wrapper={Providers} />;
}

registerRootComponent(App);
