import { router } from 'expo-router';
import { useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Section } from '@/types/content';
import type { ReaderParams } from '@/types/reader';

import { useConstitution } from './useConstitution';

export interface SectionNavigation {
  /** The section that the latest slider jump left, until the next section change. */
  jumpOrigin: Section | null;
  /** Does nothing for a position outside the document. */
  goToPosition: (position: number) => void;
  jumpToPosition: (position: number) => void;
  undoJump: () => void;
}

/** Replaces the section on the current screen, so Back leaves the Reader in one step. */
function replaceSection(sectionId: string, scrollFraction?: string): void {
  const params: Record<keyof ReaderParams, string | undefined> = {
    sectionId,
    scrollFraction,
    query: undefined,
    paragraphIndex: undefined,
    anchor: undefined,
  };
  router.setParams(params);
}

export function useSectionNavigation(
  section: Section,
  scrollFraction: SharedValue<number>,
): SectionNavigation {
  const { sections } = useConstitution();
  const [origin, setOrigin] = useState<{ section: Section; scrollFraction: number } | null>(null);

  function goToPosition(position: number): void {
    const targetSection = sections[position];
    if (!targetSection) return;
    setOrigin(null);
    replaceSection(targetSection.id);
  }

  return {
    jumpOrigin: origin?.section ?? null,
    goToPosition,
    jumpToPosition: (position) => {
      if (position === section.position) return;
      goToPosition(position);
      setOrigin({ section, scrollFraction: scrollFraction.get() });
    },
    undoJump: () => {
      if (origin) replaceSection(origin.section.id, String(origin.scrollFraction));
      setOrigin(null);
    },
  };
}
