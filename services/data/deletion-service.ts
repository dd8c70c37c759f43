import { signOut } from '@/services/account/account-service';
import { stopAdhan } from '@/services/adhan/adhan-playback';
import { getRecordingDownload } from '@/services/adhan/recording-download';
import { deleteAllAudio } from '@/services/audio/audio-reset';
import { deleteSpeechModel } from '@/services/memorization/speech-model';
import { requireAuthorization } from '@/services/pin/authorization';
import { removePin } from '@/services/pin/pin-service';
import type { AppServices } from '@/types/app-services';

import { EXPORT_DIRECTORY } from './export-service';

const ADHAN_DIRECTORY = 'adhan';

async function deleteFiles(services: AppServices): Promise<void> {
  stopAdhan(services, { needsFollowUp: false });
  getRecordingDownload(services).getValue()?.cancel();
  await deleteAllAudio(services);
  await deleteSpeechModel(services);
  await services.files.deletePath(ADHAN_DIRECTORY);
  await services.files.deletePath(EXPORT_DIRECTORY);
}

/**
 * Returns the app to its first launch. Each step can be repeated after an interruption. The guard is cleared before
 * the records, into which its totals would be copied again, and the PIN goes last, so that it protects whatever is left.
 */
export async function deleteAllData(services: AppServices): Promise<void> {
  const { notifications, repository, screenGuard } = services;
  await requireAuthorization(services);
  await signOut(services);
  await deleteFiles(services);
  await screenGuard.clearData();
  await screenGuard.removeDeviceAdmin();
  await repository.clear();
  await notifications.cancelAll();
  await removePin(services);
}
