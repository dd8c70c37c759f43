import type { PanelProps } from './controls';

export function ProtectionSection(_props: PanelProps): null {
  return null;
}
