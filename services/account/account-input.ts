import { object, string } from 'yup';

export const CODE_LENGTH = 6;

/** The server is the authority on addresses; this catches typing errors before a request. */
export const emailFormSchema = object({
  email: string().trim().lowercase().required().max(254).email().matches(/@.+\./),
});

/** Returns the digits that the code field holds after it changed from `previousCode` to `text`, by typing or pasting. */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = insertedText.match(/\b\d{3}[ -]?\d{3}\b/)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
