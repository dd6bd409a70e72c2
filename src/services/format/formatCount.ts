/** Formats a non-negative integer with thousands separators: "5,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-zero counts: "2 sections and 1 note". Empty when all are zero. */
export function formatCounts(...counts: Parameters<typeof formatCount>[]): string {
  return counts
    .filter(([count]) => count > 0)
    .map((parameters) => formatCount(...parameters))
    .join(' and ');
}
