import type { PanelProps } from './controls';

export function SpeechSection(_props: PanelProps): null {
  return null;
}
