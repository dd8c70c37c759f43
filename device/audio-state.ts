import { overlayModule } from '@/modules/screen-guard';
import type { AudioState } from '@/types/audio-state';

export function createAudioState(): AudioState {
  return {
    getRingerMode: () => overlayModule.getRingerMode(),
    isCallActive: () => overlayModule.isCallActive(),
  };
}
