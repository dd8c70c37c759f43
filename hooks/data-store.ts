import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deleteAllData } from '@/services/data/deletion-service';
import { MAXIMUM_FILE_BYTES, type ExportContent } from '@/services/data/export-format';
import { shareExport } from '@/services/data/export-service';
import { applyImport } from '@/services/data/import-service';
import { formatByteCount } from '@/services/localization/formatting';
import { getTranslator } from '@/services/localization/translator';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';

import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useSnackbar } from './snackbar-provider';

export function useShareExport(): UseMutationResult<void, Error, void> {
  const { t, language } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useServiceMutation(
    async (services) => {
      if ((await shareExport(services)).isImportable) return;
      showSnackbar({ message: t('settings.export.tooLarge', { size: formatByteCount(MAXIMUM_FILE_BYTES, language) }) });
    },
    { getErrorMessage: () => t('settings.export.failed') },
  );
}

/** Runs `replaceData`, drops the cached copies of the old data, and confirms in the language that now applies. */
function useDataReplacement<Variables>(
  replaceData: (services: AppServices, variables: Variables) => Promise<void>,
  action: 'import' | 'deletion',
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useServiceMutation(
    async (services, variables: Variables) => {
      await replaceData(services, variables);
      queryClient.removeQueries({ type: 'inactive' });
      showSnackbar({ message: getTranslator((await getPreferences(services)).language)(`settings.${action}.done`) });
    },
    { getErrorMessage: () => t(`settings.${action}.failed`) },
  );
}

export function useApplyImport(): UseMutationResult<void, Error, ExportContent> {
  return useDataReplacement(applyImport, 'import');
}

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  return useDataReplacement<void>(deleteAllData, 'deletion');
}
