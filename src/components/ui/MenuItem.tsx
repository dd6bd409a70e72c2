import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/types/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface MenuItemProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  color?: ColorName;
  hasChevron?: boolean;
  onPress: () => void;
}

export function MenuItem({ icon, label, detail, color, ...rowProps }: MenuItemProps): ReactNode {
  return (
    <Row leading={<Icon icon={icon} color={color} />} {...rowProps}>
      <AppText color={color}>{label}</AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}
