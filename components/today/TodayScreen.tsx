import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenTimeCard } from '@/components/limits/ScreenTimeCard';
import { PrayerHeroCard } from '@/components/prayer/PrayerHeroCard';
import { ResumeCard } from '@/components/quran/ResumeCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { WorshipProgressCard } from '@/components/worship/WorshipProgressCard';
import { SPACING } from '@/constants/layout';

export function TodayScreen(): ReactElement {
  return (
    <ScrollContent>
      <PrayerHeroCard />
      <ScreenTimeCard />
      <View style={styles.cardRow}>
        <WorshipProgressCard />
        <ResumeCard />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ cardRow: { flexDirection: 'row', gap: SPACING.md } });
