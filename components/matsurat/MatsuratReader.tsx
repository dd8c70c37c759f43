import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useReadingActions, useSetEdition } from '@/hooks/matsurat-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { getItemIndex, getTapCount, isReadingFinished } from '@/services/matsurat/matsurat-reading';
import type { MatsuratProgress } from '@/services/worship/worship-records';
import { MATSURAT_EDITIONS, type MatsuratEdition, type MatsuratItem, type MatsuratPeriod } from '@/types/matsurat';
import type { LocalDate } from '@/utils/local-date';

import { ContentsDialog } from './ContentsDialog';
import { CounterBar } from './CounterBar';
import { FinishedView } from './FinishedView';
import { ItemView } from './ItemView';

interface MatsuratReaderProps {
  date: LocalDate;
  period: MatsuratPeriod;
  edition: MatsuratEdition;
  items: MatsuratItem[];
  progress: MatsuratProgress;
}

export function MatsuratReader({ date, period, edition, items, progress }: MatsuratReaderProps): ReactElement {
  const { t } = useTranslation();
  const setEdition = useSetEdition();
  const { countTap, showItem } = useReadingActions(date, period, items);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const index = getItemIndex(progress, items);
  const [previousItem, item, nextItem] = [items[index - 1], items[index]!, items[index + 1]];
  const position = t('matsurat.position', { index: index + 1, total: items.length });

  if (isReadingFinished(progress)) return <FinishedView period={period} onReadAgain={() => showItem(item)} />;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.toolbar}>
          <View role="radiogroup" style={styles.editions}>
            {MATSURAT_EDITIONS.map((name) => (
              <ChoiceChip
                key={name}
                label={t(`matsurat.editions.${name}`)}
                isSelected={name === edition}
                onPress={() => setEdition(name)}
              />
            ))}
          </View>
          <Button
            variant="text"
            icon="list"
            label={position}
            aria-label={`${t('matsurat.contents')}, ${position}`}
            onPress={() => setIsContentsOpen(true)}
            style={styles.contentsButton}
          />
        </View>
        <ProgressBar fraction={(index + 1) / items.length} />
      </View>
      <ItemView key={item.position} item={item} />
      <CounterBar
        tapCount={getTapCount(progress, item)}
        repeatCount={item.repeatCount}
        onCount={countTap}
        onPrevious={previousItem && (() => showItem(previousItem))}
        onNext={nextItem && (() => showItem(nextItem))}
      />
      {isContentsOpen && (
        <ContentsDialog
          items={items}
          openItem={item}
          progress={progress}
          onSelect={showItem}
          onDismiss={() => setIsContentsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.xs },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  editions: { flexDirection: 'row', gap: SPACING.sm },
  contentsButton: { marginEnd: -SPACING.md },
});
