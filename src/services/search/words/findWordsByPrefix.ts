function findLowerBound(sortedWords: string[], word: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedWords[middle] ?? '') < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findWordsByPrefix(sortedWords: string[], prefix: string): string[] {
  return sortedWords.slice(
    findLowerBound(sortedWords, prefix),
    findLowerBound(sortedWords, `${prefix}\uffff`),
  );
}
