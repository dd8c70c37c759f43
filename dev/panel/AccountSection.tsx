import type { PanelProps } from './controls';

export function AccountSection(_props: PanelProps): null {
  return null;
}
