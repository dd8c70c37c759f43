export type RingerMode = 'normal' | 'vibrate' | 'silent';

export interface AudioState {
  getRingerMode(): RingerMode;
  /** True while a phone or VoIP call is ringing or in progress. */
  isCallActive(): boolean;
}
