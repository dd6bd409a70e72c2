import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const { goBack } = useAppNavigation();
  return <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />;
}
