import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useApplyImport } from '@/hooks/data-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { ImportError, MAXIMUM_FILE_BYTES, type ExportContent } from '@/services/data/export-format';
import { pickExportFile, summarizeRecords, type ImportSummary } from '@/services/data/import-service';
import { formatByteCount, formatDate } from '@/services/localization/formatting';
import { toLocalDate } from '@/utils/local-date';

const MAXIMUM_SHOWN_KEY_LENGTH = 60;

function SummaryLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Text variant="row">{value}</Text>
    </View>
  );
}

function ImportDialog({ content, onDismiss }: { content: ExportContent; onDismiss: () => void }): ReactElement {
  const { clock } = useServices();
  const { t, language } = useTranslation();
  const { mutate: applyImport, isPending } = useApplyImport();
  const { counts, isProtectionEnabled } = useMemo(() => summarizeRecords(content.records), [content]);
  const date = formatDate(toLocalDate(content.exportedAtMs, clock.getTimeZone()), language, 'withYear');
  return (
    <Dialog
      title={t('settings.import.question')}
      action={{
        label: t('settings.import.action'),
        isBusy: isPending,
        onPress: () => applyImport(content, { onSettled: onDismiss }),
      }}
      onDismiss={() => !isPending && onDismiss()}
    >
      <Banner tone="warning" icon="alert-triangle" title={t('settings.import.warning')} />
      <View style={styles.lines}>
        <Text>{t('settings.import.exportedOn', { date })}</Text>
        {(Object.keys(counts) as (keyof ImportSummary['counts'])[]).map((name) => (
          <SummaryLine key={name} label={t(`settings.import.counts.${name}`)} value={String(counts[name])} />
        ))}
        <SummaryLine label={t('common.tabs.protection')} value={t(isProtectionEnabled ? 'common.on' : 'common.off')} />
      </View>
    </Dialog>
  );
}

interface ImportFlowProps {
  /** Renders the control that opens the file picker. */
  children: (control: { isBusy: boolean; onPress: () => void }) => ReactNode;
}

/** Picks a file, then shows either what it holds or why it cannot be imported. */
export function ImportFlow({ children }: ImportFlowProps): ReactElement {
  const { t, language } = useTranslation();
  const { mutate, reset, data, error, isPending } = useServiceMutation(pickExportFile, {
    getErrorMessage: (pickError) => (pickError instanceof ImportError ? null : t('settings.import.unreadable')),
  });
  const pickFile = (): void => mutate();
  return (
    <>
      {children({ isBusy: isPending, onPress: pickFile })}
      {data && <ImportDialog content={data} onDismiss={reset} />}
      {error instanceof ImportError && (
        <Dialog
          title={t('settings.import.refused')}
          description={t(`settings.import.problems.${error.problem}`, {
            size: formatByteCount(MAXIMUM_FILE_BYTES, language),
            name: error.recordKey?.slice(0, MAXIMUM_SHOWN_KEY_LENGTH),
          })}
          dismissLabel={t('common.close')}
          action={{ label: t('settings.import.chooseAnother'), onPress: pickFile }}
          onDismiss={reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
