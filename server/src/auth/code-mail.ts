import type { Language } from '../http/schemas.js';
import type { Mail } from '../mail/mailer.js';
import { CODE_LIFETIME_MINUTES, type CodePurpose } from './email-codes.js';

// The code is not in the subject, which a locked phone displays.
const MAIL_TEXTS = {
  en: {
    signIn: { subject: 'Your Jeda sign-in code', instruction: 'Enter this code in Jeda to sign in:' },
    pinReset: { subject: 'Your code to reset the Jeda PIN', instruction: 'Enter this code in Jeda to reset the PIN:' },
    footer: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Keep it to yourself. If you did not ask for it, you can ignore this email.`,
  },
  id: {
    signIn: { subject: 'Kode masuk Jeda Anda', instruction: 'Masukkan kode ini di Jeda untuk masuk:' },
    pinReset: {
      subject: 'Kode untuk mengatur ulang PIN Jeda',
      instruction: 'Masukkan kode ini di Jeda untuk mengatur ulang PIN:',
    },
    footer: `Kode berlaku sekali, selama ${CODE_LIFETIME_MINUTES} menit. Jangan berikan kepada siapa pun. Jika Anda tidak memintanya, abaikan email ini.`,
  },
};

export function composeCodeMail(recipient: string, code: string, purpose: CodePurpose, language: Language): Mail {
  const texts = MAIL_TEXTS[language];
  const { subject, instruction } = texts[purpose];
  return { recipient, subject, text: ['Assalamu’alaikum,', instruction, code, texts.footer].join('\n\n') };
}
