import { useState, type ReactElement } from 'react';

import { getPreviewApiUrl } from '@/dev/fakes/api';

import { Section, type PanelProps } from './controls';

const VISIBLE_MAIL_COUNT = 3;

async function readMailbox(apiUrl: string): Promise<string[]> {
  const response = await fetch(`${apiUrl}/dev/mailbox`);
  const { messages } = (await response.json()) as { messages: { recipient: string; code: string }[] };
  const lines = messages.slice(0, VISIBLE_MAIL_COUNT).map(({ recipient, code }) => `${code} for ${recipient}`);
  return lines.length > 0 ? lines : ['No mail yet. Sign in with any address.'];
}

export function AccountSection({ phone }: PanelProps): ReactElement {
  const [lines, setLines] = useState<string[]>([]);
  const apiUrl = getPreviewApiUrl(phone.storage);
  const showFailure = (): void => setLines([`The server at ${apiUrl} is unreachable.`]);
  return (
    <Section title="Account">
      <button onClick={() => readMailbox(apiUrl).then(setLines, showFailure)}>Check the mailbox</button>
      <button onClick={phone.push.emitTestMessage}>Send a test push message</button>
      {lines.map((line) => (
        <output key={line} style={{ display: 'block', width: '100%' }}>
          {line}
        </output>
      ))}
    </Section>
  );
}
