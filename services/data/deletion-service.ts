import { signOut } from '@/services/account/account-service';
import { stopAdhan } from '@/services/adhan/adhan-playback';
import { ADHAN_DIRECTORY } from '@/services/adhan/adhan-sound';
import { getRecordingDownload } from '@/services/adhan/recording-download';
import { deleteAllAudio } from '@/services/audio/audio-reset';
import { clearGuard } from '@/services/guard/guard-policy';
import { deleteSpeechModel } from '@/services/memorization/speech-model';
import { endAuthorization, requireAuthorization } from '@/services/pin/authorization';
import { updateStoredPin } from '@/services/pin/pin-storage';
import type { AppServices } from '@/types/app-services';

import { EXPORT_DIRECTORY } from './export-service';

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
  await requireAuthorization(services, 'deleteData');
  await signOut(services);
  await deleteFiles(services);
  await clearGuard(services, repository.clear);
  await screenGuard.removeDeviceAdmin();
  await notifications.cancelAll();
  // Not `removePin`: the authorization ends if the user leaves the app while the files are being deleted.
  await updateStoredPin(services, () => null);
  endAuthorization(services);
}
