import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Group } from '@/components/ui/Group';
import { Row, type RowProps } from '@/components/ui/Row';
import { useDeleteAllData, useShareExport } from '@/hooks/data-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';

import { ImportFlow } from './ImportFlow';

function ActionRow({ isBusy, onPress, ...props }: RowProps & { isBusy: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      aria-busy={isBusy}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      onPress={(event) => !isBusy && onPress?.(event)}
      {...props}
    />
  );
}

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const dataExport = useShareExport();
  const deletion = useDeleteAllData();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    deletion.mutate();
  }

  return (
    <>
      <Group title={t('settings.data')}>
        <ActionRow
          icon="upload"
          title={t('settings.export.title')}
          description={t('settings.export.description')}
          isBusy={dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
        <ImportFlow>
          {(control) => (
            <ActionRow
              icon="download"
              title={t('settings.import.title')}
              description={t('settings.import.description')}
              {...control}
            />
          )}
        </ImportFlow>
        <ActionRow
          icon="trash-2"
          title={t('settings.deletion.title')}
          isDestructive
          isBusy={deletion.isPending}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Group>
      {isConfirmingDeletion && (
        <Dialog
          title={t('settings.deletion.question')}
          description={t('settings.deletion.description')}
          action={{ label: t('common.delete'), variant: 'danger', onPress: confirmDeletion }}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
