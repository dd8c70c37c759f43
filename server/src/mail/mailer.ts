import { createTransport } from 'nodemailer';

import { ApiError } from '../http/api-error.js';

const SMTP_TIMEOUT_MS = 5000;
/** Reply 530 (authentication required) and the enhanced status 5.7.x (policy) concern the sender, not the recipient. */
const RELAY_REFUSAL_PATTERN = /^(530|5\d\d[ -]5\.7\.)/;

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with `email_rejected` or `mail_unavailable`. */
  sendMail(mail: Mail): Promise<void>;
}

function isRecipientRejection(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && response.startsWith('5') && !RELAY_REFUSAL_PATTERN.test(response);
}

/** Opens one SMTP connection per mail, so no state has to be restored after an outage. */
export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ recipient, subject, text }) {
      try {
        await transport.sendMail({ from: sender, to: { name: '', address: recipient }, subject, text });
      } catch (cause) {
        throw new ApiError(isRecipientRejection(cause) ? 'email_rejected' : 'mail_unavailable', { cause });
      }
    },
  };
}
