import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuardScreenLayout } from '@/components/reminder/GuardScreenLayout';
import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { StarEmblem } from '@/components/ui/StarEmblem';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import type { GuardRequest } from '@/types/guard';

const TAAWWUDH = 'أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ';

export function BlockScreen({ request }: { request: Extract<GuardRequest, { type: 'block' }> }): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const exit = useServiceMutation(({ screenGuard }) => screenGuard.finishRequest(request.id, 'leaveContent'), {
    getErrorMessage: () => t('protection.block.failed'),
  });
  return (
    <GuardScreenLayout
      label={t('protection.block.label')}
      title={t('protection.block.title')}
      footer={
        <>
          <Text variant="secondary" align="center" maxFontSizeMultiplier={1.3} style={styles.note}>
            {t('protection.block.note')}
          </Text>
          <Button icon="arrow-left" label={t('common.back')} onPress={() => exit.mutate()} />
        </>
      }
    >
      {!isFontLarge && <StarEmblem icon="eye-off" size={148} />}
      <View style={styles.phrase}>
        <ArabicText align="center">{TAAWWUDH}</ArabicText>
        <Text variant="row" color="primary" align="center">
          {t('protection.block.transliteration')}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('protection.block.meaning')}
        </Text>
      </View>
    </GuardScreenLayout>
  );
}

const styles = StyleSheet.create({ phrase: { gap: SPACING.xs }, note: { marginBottom: SPACING.sm } });
