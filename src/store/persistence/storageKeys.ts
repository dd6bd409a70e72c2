export const NOTE_KEY_PREFIX = 'note:';
export const DRAFT_KEY_PREFIX = 'draft:';
const RECOVERY_KEY_PREFIX = 'recovery:';

export function formatRecoveryKey(sourceKey: string, uniqueId: string): string {
  return `${RECOVERY_KEY_PREFIX}${sourceKey}:${uniqueId}`;
}

/** Selects the recovery copies whose source key starts with `sourceKeyPrefix`. */
export function filterRecoveryKeys(keys: string[], sourceKeyPrefix: string): string[] {
  return keys.filter((key) => key.startsWith(RECOVERY_KEY_PREFIX + sourceKeyPrefix));
}

export function extractSectionIds(keys: string[], keyPrefix: string): string[] {
  return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
}
