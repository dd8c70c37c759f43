// A posting list has one pair of 16-bit integers per document that matches a term: the document's id and its score.
// The byte order is little-endian, like that of every Android phone and build host.

/** A stored score is the real score times this, so real scores range from 0 to 32. */
export const POSTING_SCORE_SCALE = 2048;
const MAXIMUM_VALUE = 0xffff;

export interface Posting {
  id: number;
  score: number;
}

export function encodePostingList(postings: Posting[]): Uint8Array {
  // Rounding up keeps every score above 0, which readers take to mean "no match".
  const values = postings.flatMap(({ id, score }) => [id, Math.ceil(score * POSTING_SCORE_SCALE)]);
  const invalidValue = values.find((value) => value < 0 || value > MAXIMUM_VALUE);
  if (invalidValue !== undefined) throw new RangeError(`posting value ${invalidValue} does not fit in 16 bits`);
  return new Uint8Array(Uint16Array.from(values).buffer);
}

/** Returns ids at the even indexes and stored scores at the odd ones. */
export function decodePostingList(bytes: Uint8Array): Uint16Array {
  // The copy aligns the data: `bytes` may start at an odd offset of its buffer.
  return new Uint16Array(new Uint8Array(bytes).buffer);
}
