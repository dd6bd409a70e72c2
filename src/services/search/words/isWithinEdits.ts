/** An edit inserts, deletes or replaces a letter, or swaps two adjacent letters. */
export function isWithinEdits(first: string, second: string, maxEdits: number): boolean {
  if (maxEdits === 0) return first === second;
  if (Math.abs(first.length - second.length) > maxEdits) return false;

  let offset = 0;
  while (offset < first.length && first[offset] === second[offset]) offset++;
  const isRestWithinEdits = (firstSkip: number, secondSkip: number): boolean =>
    isWithinEdits(first.slice(offset + firstSkip), second.slice(offset + secondSkip), maxEdits - 1);
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1) ||
    (isSwap && isRestWithinEdits(2, 2))
  );
}
