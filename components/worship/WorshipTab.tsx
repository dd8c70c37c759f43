import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Fab } from '@/components/ui/Fab';
import { SectionLabel } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/clock-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import {
  useDeletePractice,
  useMarkDay,
  usePractices,
  useRunIfPracticeFits,
  useWorshipDay,
} from '@/hooks/worship-store';
import { listPracticesOnDate } from '@/services/worship/practices';
import type { Practice, WorshipDay } from '@/services/worship/worship-records';
import { MATSURAT_PERIODS } from '@/types/matsurat';
import type { LocalDate } from '@/utils/local-date';

import { FirstPracticeCard } from './FirstPracticeCard';
import { MatsuratCard } from './MatsuratCard';
import { PracticeDialog } from './PracticeDialog';
import { PracticeList } from './PracticeList';
import { PrayerChecklist } from './PrayerChecklist';
import { WeekStrip } from './WeekStrip';

function WorshipChecklist({ practices }: { practices: Practice[] }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const today = useToday();
  // Null follows today across midnight.
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);
  const date = earlierDate !== null && earlierDate < today ? earlierDate : today;
  const [editedPractice, setEditedPractice] = useState<Practice | null>(null);
  const dayQuery = useWorshipDay(date);
  const markDay = useMarkDay(date);
  const deletePractice = useDeletePractice();
  const runIfPracticeFits = useRunIfPracticeFits();
  const scrollView = useRef<ScrollView>(null);
  const shouldScrollToEnd = useRef(false);

  function addPractice(): void {
    runIfPracticeFits(() => setEditedPractice({ id: system.createId(), title: '', startDate: date }));
  }

  function handlePracticeSaved(): void {
    shouldScrollToEnd.current = editedPractice?.title === '';
    setEditedPractice(null);
  }

  function revealAddedPractice(): void {
    if (shouldScrollToEnd.current) scrollView.current?.scrollToEnd();
    shouldScrollToEnd.current = false;
  }

  const renderDay = (day: WorshipDay): ReactElement => (
    <>
      <PrayerChecklist day={day} markDay={markDay} />
      <SectionLabel>{t('matsurat.title')}</SectionLabel>
      <View style={styles.periods}>
        {MATSURAT_PERIODS.map((period) => (
          <MatsuratCard
            key={period}
            period={period}
            progress={day[period]}
            isToday={date === today}
            markDay={markDay}
          />
        ))}
      </View>
      {practices.length === 0 ? (
        <FirstPracticeCard onPress={addPractice} />
      ) : (
        <PracticeList
          practices={listPracticesOnDate(practices, date, today)}
          day={day}
          markDay={markDay}
          onEdit={setEditedPractice}
          onDelete={deletePractice}
        />
      )}
    </>
  );

  return (
    <View style={styles.tab}>
      <ScrollView ref={scrollView} onContentSizeChange={revealAddedPractice} contentContainerStyle={styles.content}>
        <WeekStrip
          today={today}
          selectedDate={date}
          onSelect={(newDate) => setEarlierDate(newDate < today ? newDate : null)}
        />
        <QueryView query={dayQuery}>{renderDay}</QueryView>
      </ScrollView>
      <Fab icon="plus" label={t('worship.practices.add')} onPress={addPractice} />
      {editedPractice && (
        <PracticeDialog
          practice={editedPractice}
          practices={practices}
          onSaved={handlePracticeSaved}
          onDismiss={() => setEditedPractice(null)}
        />
      )}
    </View>
  );
}

export function WorshipTab(): ReactElement {
  return <QueryView query={usePractices()}>{(practices) => <WorshipChecklist practices={practices} />}</QueryView>;
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.cardGutter,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  periods: { flexDirection: 'row', gap: SPACING.md },
});
