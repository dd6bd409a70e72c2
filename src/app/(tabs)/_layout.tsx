import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';

import { SearchSheet } from '@/components/search/SearchSheet';
import { TabBar } from '@/components/tabs/TabBar';
import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { ModalBackground } from '@/components/ui/ModalLayer';
import { Toast } from '@/components/ui/Toast';
import { useUnreadableDataToast } from '@/hooks/useUnreadableData';

export default function TabsLayout(): ReactNode {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [tabBarHeight, setTabBarHeight] = useState(0);
  useUnreadableDataToast();

  return (
    <ConfirmationProvider>
      <ModalBackground isCovered={isSearchOpen}>
        <Tabs
          screenOptions={{ headerShown: false }}
          tabBar={(props) => (
            <TabBar
              {...props}
              onOpenSearch={() => setIsSearchOpen(true)}
              onHeightChange={setTabBarHeight}
            />
          )}
        >
          <Tabs.Screen name="index" />
          <Tabs.Screen name="topics" />
          <Tabs.Screen name="pinned" />
          <Tabs.Screen name="settings" />
        </Tabs>
      </ModalBackground>
      <SearchSheet isOpen={isSearchOpen} onClose={() => setIsSearchOpen(false)} />
      <Toast bottomOffset={tabBarHeight} />
    </ConfirmationProvider>
  );
}
