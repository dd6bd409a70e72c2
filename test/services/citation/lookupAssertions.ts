import { formatPinpointCitation } from '@/services/citation/formatCitation';
import { lookUpCitation } from '@/services/citation/lookUpCitation';
import { parseParagraphs } from '@/services/content/parseParagraphs';

/** Writes each target as its id, followed by "#" and its `paragraphIndex` when it has one. */
export function describeLookup(constitution, queryText) {
  const { targets, message } = lookUpCitation(constitution, queryText);
  return {
    targets: targets.map(({ id, paragraphIndex = null }) =>
      paragraphIndex === null ? id : `${id}#${paragraphIndex}`,
    ),
    message,
  };
}

/** The first paragraph may resolve to the section's top, since it can lack a pinpoint. */
export function expectPinpointsToRoundTrip(constitution, section) {
  for (const { index } of parseParagraphs(section.text)) {
    const { targets, message } = lookUpCitation(
      constitution,
      formatPinpointCitation(section, index),
    );
    const locations = targets.map(({ id, paragraphIndex }) => [id, paragraphIndex ?? 0]);
    expect({ locations, message }).toEqual({ locations: [[section.id, index]], message: null });
  }
}
