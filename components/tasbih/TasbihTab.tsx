import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useConfigureTasbih, useResetTasbih, useTasbih, useTodayTotal } from '@/hooks/tasbih-store';
import { getCount, TARGET_PRESETS } from '@/services/tasbih/tasbih-counter';
import { TASBIH_PHRASES } from '@/services/tasbih/tasbih-phrases';
import { TASBIH_PHRASE_IDS, type Tasbih, type TasbihPhraseId } from '@/services/tasbih/tasbih-records';

import { CounterPad } from './CounterPad';
import { HistoryDialog } from './HistoryDialog';
import { TargetDialog } from './TargetDialog';

function PhraseCard({ phraseId }: { phraseId: TasbihPhraseId }): ReactElement {
  const { t } = useTranslation();
  const { translationLanguage } = usePreferences();
  const configureTasbih = useConfigureTasbih();
  const [isChoosing, setIsChoosing] = useState(false);
  const { arabic, transliteration, meaning } = TASBIH_PHRASES[phraseId];
  return (
    <>
      <Touchable aria-label={t('tasbih.changePhrase', { phrase: transliteration })} onPress={() => setIsChoosing(true)}>
        <DuskSurface style={styles.phrase}>
          <ArabicText size={30} align="center" style={styles.phraseText}>
            {arabic}
          </ArabicText>
          <View style={styles.phraseName}>
            <Text variant="cardTitle" align="center" style={styles.phraseText}>
              {transliteration}
            </Text>
            <Icon name="chevron-down" size={18} tint={DUSK_COLORS.onDusk} />
          </View>
          <Text variant="secondary" align="center" style={styles.phraseText}>
            {meaning[translationLanguage]}
          </Text>
        </DuskSurface>
      </Touchable>
      {isChoosing && (
        <ChoiceDialog
          title={t('tasbih.choosePhrase')}
          description={t('tasbih.separateCounts')}
          choices={TASBIH_PHRASE_IDS.map((id) => ({
            value: id,
            title: TASBIH_PHRASES[id].transliteration,
            description: TASBIH_PHRASES[id].meaning[translationLanguage],
          }))}
          selectedValue={phraseId}
          onSelect={(id) => configureTasbih({ phraseId: id })}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function TargetChoice({ target }: { target: number }): ReactElement {
  const { t } = useTranslation();
  const configureTasbih = useConfigureTasbih();
  const [isEditing, setIsEditing] = useState(false);
  const isCustom = !TARGET_PRESETS.includes(target);
  return (
    <>
      <View role="radiogroup" aria-label={t('tasbih.target.field')} style={styles.targets}>
        {TARGET_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset}
            label={String(preset)}
            isSelected={preset === target}
            onPress={() => configureTasbih({ target: preset })}
          />
        ))}
        <ChoiceChip
          icon="edit-2"
          label={isCustom ? String(target) : t('tasbih.target.custom')}
          isSelected={isCustom}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && (
        <TargetDialog
          initialTarget={target}
          onSave={(newTarget) => configureTasbih({ target: newTarget })}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function TotalRow({ tasbih }: { tasbih: Tasbih }): ReactElement {
  const { t } = useTranslation();
  const totalLabel = t('tasbih.dayTotal', { total: useTodayTotal(tasbih) });
  const resetTasbih = useResetTasbih();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  return (
    <View style={styles.totalRow}>
      <Touchable
        aria-label={`${totalLabel}. ${t('tasbih.history.title')}`}
        onPress={() => setIsHistoryOpen(true)}
        style={styles.totalButton}
      >
        <Icon name="beads" color="primary" />
        <Text variant="row" style={styles.total}>
          {totalLabel}
        </Text>
        <Icon name="chevron-right" size={18} color="primary" />
      </Touchable>
      <Button
        variant="text"
        icon="rotate-ccw"
        label={t('tasbih.reset')}
        disabled={getCount(tasbih) === 0}
        onPress={resetTasbih}
      />
      {isHistoryOpen && <HistoryDialog onDismiss={() => setIsHistoryOpen(false)} />}
    </View>
  );
}

export function TasbihTab(): ReactElement {
  return (
    <QueryView query={useTasbih()}>
      {(tasbih) => (
        <ScrollContent contentContainerStyle={styles.content}>
          <PhraseCard phraseId={tasbih.phraseId} />
          <TargetChoice target={tasbih.target} />
          <CounterPad tasbih={tasbih} />
          <TotalRow tasbih={tasbih} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  phrase: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  phraseName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  phraseText: { flexShrink: 1, color: DUSK_COLORS.onDusk },
  targets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
  totalRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  totalButton: {
    flex: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.xs,
  },
  total: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
