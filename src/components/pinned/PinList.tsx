import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { SectionRow } from '@/components/browse/CitationRow';
import { SectionMarks } from '@/components/browse/SectionMarks';
import { Card, getCardEdges } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useConstitution } from '@/hooks/useConstitution';
import { usePinActions } from '@/hooks/usePinActions';
import { useUserData } from '@/hooks/useUserData';
import { joinSections } from '@/services/content/selectors';

import { EmptyList } from './EmptyList';
import { SwipeToUnpin } from './SwipeToUnpin';

const ACCESSIBILITY_ACTIONS = [{ name: 'unpin', label: 'Unpin' }];

export function PinList(): ReactNode {
  const pins = useUserData((state) => state.pins);
  const items = joinSections(useConstitution(), pins);
  const { removePin } = usePinActions();

  if (items.length === 0) {
    return (
      <EmptyList
        icon={Pin}
        title="Pin a section from the reader"
        message="Open a section and tap the pin button."
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ section }) => section.id}
      renderItem={({ item: { section, record: pin }, index }) => (
        <Card {...getCardEdges(index, items.length)}>
          <SwipeToUnpin sectionId={section.id} onUnpin={() => removePin(section, pin)}>
            <SectionRow
              section={section}
              trailing={<SectionMarks sectionId={section.id} isPinHidden />}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={() => removePin(section, pin)}
            />
          </SwipeToUnpin>
        </Card>
      )}
    />
  );
}
