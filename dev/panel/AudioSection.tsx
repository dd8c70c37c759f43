import type { PanelProps } from './controls';

export function AudioSection(_props: PanelProps): null {
  return null;
}
