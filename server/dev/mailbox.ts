import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

const MAX_MESSAGE_COUNT = 100;

export interface MailboxMessage {
  recipient: string;
  subject: string;
  text: string;
  code: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages: MailboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<MailboxMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const recipient = session.envelope.rcptTo.map(({ address }) => address).join(', ');
  return { recipient, subject, text, code: text.match(/\b\d{6}\b/)?.[0] ?? '' };
}

/** Starts a loopback SMTP server that keeps mail in memory. It rejects recipients in the reserved domain ".invalid". */
export async function startMailbox(onMessage?: (message: MailboxMessage) => void): Promise<Mailbox> {
  const messages: MailboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('Unknown recipient') : undefined);
    },
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
