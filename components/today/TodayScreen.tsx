import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenTimeCard } from '@/components/limits/ScreenTimeCard';
import { PrayerHeroCard } from '@/components/prayer/PrayerHeroCard';
import { ProtectionHeroCard } from '@/components/protection/ProtectionHeroCard';
import { ResumeCard } from '@/components/quran/ResumeCard';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Touchable } from '@/components/ui/Touchable';
import { PrayerChecklist } from '@/components/worship/PrayerChecklist';
import { WorshipProgressCard } from '@/components/worship/WorshipProgressCard';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/clock-store';
import { useProtectionStatus } from '@/hooks/protection-store';
import { useTodayLayout } from '@/hooks/today-store';
import { useMarkDay, useWorshipDay } from '@/hooks/worship-store';

import { NoticeBanner } from './NoticeBanner';
import { Shortcuts } from './Shortcuts';
import { UsageHeroCard } from './UsageHeroCard';

function ProtectionHero(): ReactElement {
  return (
    <QueryView query={useProtectionStatus()}>
      {({ state }) => (
        <Touchable onPress={() => router.navigate('/guard/protection')}>
          <ProtectionHeroCard state={state} />
        </Touchable>
      )}
    </QueryView>
  );
}

function TodayPrayerChecklist(): ReactElement {
  const today = useToday();
  const markDay = useMarkDay(today);
  return <QueryView query={useWorshipDay(today)}>{(day) => <PrayerChecklist day={day} markDay={markDay} />}</QueryView>;
}

const HEROES = { prayer: PrayerHeroCard, usage: UsageHeroCard, protection: ProtectionHero };

export function TodayScreen(): ReactElement {
  const isFontLarge = useIsFontLarge();
  return (
    <QueryView query={useTodayLayout()}>
      {({ hero, showsScreenTime, showsPrayerChecklist }) => {
        const Hero = HEROES[hero];
        return (
          <ScrollContent>
            <Hero />
            <NoticeBanner />
            {showsScreenTime && <ScreenTimeCard />}
            {showsPrayerChecklist && <TodayPrayerChecklist />}
            <View style={[styles.cards, !isFontLarge && styles.cardRow]}>
              <WorshipProgressCard />
              <ResumeCard />
            </View>
            <Shortcuts />
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md }, cardRow: { flexDirection: 'row' } });
