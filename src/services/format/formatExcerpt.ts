const DEFAULT_EXCERPT_LENGTH = 80;
const TRAILING_FRAGMENT_PATTERN = /[\s,.;:]*[\uD800-\uDBFF]?$/;

/** The first `maxLength` characters on one line. A cut never leaves half of a surrogate pair. */
export function formatExcerpt(text: string, maxLength = DEFAULT_EXCERPT_LENGTH): string {
  const trimmedText = text.trim();
  const excerpt = trimmedText.slice(0, maxLength).replace(/\s+/g, ' ');
  return trimmedText.length > maxLength ? excerpt.replace(TRAILING_FRAGMENT_PATTERN, '…') : excerpt;
}
