import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import type { AppServices } from '@/types/app-services';

import { getRecitationPlayer } from './recitation-player';
import { getWordPlayer } from './word-player';

/** Stops playback and every download, then deletes all recitations and cached words. */
export async function deleteAllAudio(services: AppServices): Promise<void> {
  getRecitationPlayer(services).stop();
  getWordPlayer(services).stop();
  await getRecitationDownloads(services).deleteAllDownloads();
}
