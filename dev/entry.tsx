// Fast Refresh in a browser requires this import to be first.
import '@expo/metro-runtime';

import { ServicesContext } from '@/hooks/useServices';
import { deviceServices } from '@/services/device/deviceServices';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';

import { browserStandIns } from './browserStandIns';
import { preserveCoveredScreenLayout } from './preserveCoveredScreenLayout';
import { suppressNonTapClicks } from './suppressNonTapClicks';

void SplashScreen.preventAutoHideAsync();

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? { ...deviceServices, ...browserStandIns } : deviceServices;

if (isBrowser) {
  preserveCoveredScreenLayout();
  suppressNonTapClicks();
}

function Providers({ children }: PropsWithChildren): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function App(): ReactNode {
  return <ExpoRoot context={require.context('../src/app')} wrapper={Providers} />;
}

registerRootComponent(App);
