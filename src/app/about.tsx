import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AboutStatements } from '@/components/settings/AboutStatements';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { useConstitution } from '@/hooks/useConstitution';
import { scrollContentStyle } from '@/services/theme/metrics';

export default function AboutRoute(): ReactNode {
  const { contentVersion, integrityErrors } = useConstitution();
  const versions = `App version ${Constants.expoConfig?.version} · Text version ${contentVersion}`;
  return (
    <StackScreen>
      <ScrollView tabIndex={0} contentContainerStyle={scrollContentStyle}>
        <ScreenHeading overline="About" title="Batayan" subtitle={versions} />
        {integrityErrors.length > 0 && <Notice isWarning message="Content may be incomplete" />}
        <AboutStatements />
      </ScrollView>
    </StackScreen>
  );
}
