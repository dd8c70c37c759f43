import { ApiError } from '../http/api-error.js';
import { NO_ANSWER_SENTINEL, SCHOLAR_SENTINEL } from './assistant-prompt.js';
import { type Answer, type Passage, REFERENCE_PATTERN } from './assistant-schemas.js';
import { hasUnsentReference } from './prose-references.js';

const MAX_OUTPUT_LENGTH = 4000;

/** "[quran:2:153]" and "[quran:2:153, hadith:arbain:19]". */
const MARKER_PATTERN = new RegExp(String.raw`\[ ?(${REFERENCE_PATTERN}(?:[,;] ?${REFERENCE_PATTERN})*) ?\]`, 'gi');
/** A reference outside a well-formed marker, a number that would read as a citation, or a link. */
const UNVERIFIABLE_SOURCE_PATTERN = /\b(quran|hadith):\w|\[[\d ,]+\]|https?:\/\/|www\.|\w\.(com|org|net|info|id)\b/i;

/** Converts the model's `output` to an answer, or throws unless it cites `passages` and nothing else. */
export function parseAnswer(output: string, passages: Passage[]): Answer {
  if (output.includes(SCHOLAR_SENTINEL)) throw new ApiError('scholar_required');
  if (output.includes(NO_ANSWER_SENTINEL)) throw new ApiError('no_answer');
  if (output.length > MAX_OUTPUT_LENGTH) throw new ApiError('model_output_invalid');

  const citations: string[] = [];
  function formatCitation(reference: string): string {
    if (!citations.includes(reference)) citations.push(reference);
    return `[${citations.indexOf(reference) + 1}]`;
  }
  const answer = output.replace(MARKER_PATTERN, (_marker, references: string) =>
    references
      .toLowerCase()
      .split(/[,;] ?/)
      .map(formatCitation)
      .join(''),
  );

  const prose = output.replace(MARKER_PATTERN, '');
  const isValid =
    citations.length > 0 &&
    citations.every((citation) => passages.some((passage) => passage.reference === citation)) &&
    /\p{L}/u.test(prose) &&
    !UNVERIFIABLE_SOURCE_PATTERN.test(prose) &&
    !hasUnsentReference(prose, passages);
  if (!isValid) throw new ApiError('model_output_invalid');
  return { answer, citations };
}
