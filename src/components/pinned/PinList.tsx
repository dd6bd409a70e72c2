import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { SectionRow } from '@/components/browse/CitationRow';
import { SectionMarks } from '@/components/browse/SectionMarks';
import { useConstitution } from '@/hooks/useConstitution';
import { usePinActions } from '@/hooks/usePinActions';
import { useUserData } from '@/hooks/useUserData';
import { joinSections } from '@/services/content/selectors';

import { SwipeToUnpin } from './SwipeToUnpin';
import { UserDataList } from './UserDataList';

const ACCESSIBILITY_ACTIONS = [{ name: 'unpin', label: 'Unpin' }];
const EMPTY_STATE = {
  icon: Pin,
  title: 'Pin a section from the reader',
  message: 'Open a section and tap the pin button.',
};

export function PinList(): ReactNode {
  const constitution = useConstitution();
  const pins = useUserData((state) => state.pins);
  const { removePin } = usePinActions();

  return (
    <UserDataList
      items={joinSections(constitution, pins)}
      emptyState={EMPTY_STATE}
      renderRow={({ section, ...pin }) => (
        <SwipeToUnpin sectionId={section.id} onUnpin={() => removePin(section, pin)}>
          <SectionRow
            section={section}
            trailing={<SectionMarks sectionId={section.id} isPinHidden />}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => removePin(section, pin)}
          />
        </SwipeToUnpin>
      )}
    />
  );
}
