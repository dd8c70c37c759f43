import type { ReactElement } from 'react';

import { TRANSFER_FAULTS, type TransferFault } from '@/dev/fakes/files';

import { type PanelProps, Section } from './controls';

export function AudioSection({ phone: { audio, files } }: PanelProps): ReactElement {
  const player = audio.getPlayingPlayer();
  return (
    <Section title="Audio and downloads">
      <label>
        Download fault{' '}
        <select
          value={files.transferFault.getValue()}
          onChange={(event) => files.transferFault.setValue(event.target.value as TransferFault)}
        >
          {TRANSFER_FAULTS.map((fault) => (
            <option key={fault}>{fault}</option>
          ))}
        </select>
      </label>
      <button onClick={audio.finishPlayback}>End the recording</button>
      <button onClick={() => audio.getPlayingPlayer()?.reportStatus('failed')}>Fail the recording</button>
      <output>
        Playing silently: {player?.lockScreenMetadata?.title ?? player?.uri?.split('/').pop() ?? 'nothing'}
      </output>
    </Section>
  );
}
