import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { goBack } from '@/components/ui/Page';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { DHIKR_PHRASES } from '@/constants/dhikr';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import type { MatsuratPeriod } from '@/types/matsurat';

interface FinishedViewProps {
  period: MatsuratPeriod;
  onReadAgain: () => void;
}

/** The buttons are above the counter's former position, so that one tap too many presses neither. */
export function FinishedView({ period, onReadAgain }: FinishedViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <DuskSurface style={styles.card}>
        <Icon name="check-circle" size={56} tint={DUSK_COLORS.amber} />
        <View>
          <ArabicText size={40} align="center" style={styles.text}>
            {DHIKR_PHRASES.alhamdulillah.arabic}
          </ArabicText>
          <Text variant="title" role="heading" align="center" aria-live="polite" style={styles.text}>
            {t('matsurat.finished.title')}
          </Text>
        </View>
        <Text align="center" style={styles.text}>
          {t('matsurat.finished.body', { title: t(`matsurat.periods.${period}.title`) })}
        </Text>
      </DuskSurface>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label={t('matsurat.finished.readAgain')}
          onPress={onReadAgain}
          style={styles.action}
        />
        <Button label={t('common.done')} onPress={goBack} style={styles.action} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.cardGutter, paddingBottom: 96 },
  card: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 32, paddingVertical: 44 },
  text: { color: DUSK_COLORS.onDusk },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1 },
});
