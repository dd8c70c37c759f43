/** Returns whether at most one insertion, deletion, substitution or adjacent swap turns `first` into `second`. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;

  const haveSameRest = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return haveSameRest(1, 1) || haveSameRest(1, 0) || haveSameRest(0, 1) || (isSwap && haveSameRest(2, 2));
}
