import type { PanelProps } from './controls';

export function PrayerSection(_props: PanelProps): null {
  return null;
}
