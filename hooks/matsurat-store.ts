import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listMatsuratItems } from '@/services/matsurat/matsurat-content';
import { countRecitation, isLastTap, openItem } from '@/services/matsurat/matsurat-reading';
import { matsuratSettingsRecord } from '@/services/matsurat/matsurat-records';
import { worshipDays, type MatsuratProgress } from '@/services/worship/worship-records';
import type { MatsuratEdition, MatsuratItem, MatsuratPeriod } from '@/types/matsurat';
import type { LocalDate } from '@/utils/local-date';

import { useToday } from './clock-store';
import { useIsForeground } from './lifecycle-store';
import { useGetLatestValue, useRecordUpdate } from './record-update';
import { useRecord, useServiceQuery } from './service-query';
import { useServices } from './services-provider';

export function useMatsuratSettings(): UseQueryResult<{ edition: MatsuratEdition }> {
  return useRecord(matsuratSettingsRecord);
}

export function useSetEdition(): (edition: MatsuratEdition) => void {
  const updateSettings = useRecordUpdate(matsuratSettingsRecord);
  return (edition) => updateSettings((settings) => ({ ...settings, edition }));
}

export function useMatsuratItems(period: MatsuratPeriod, edition: MatsuratEdition): UseQueryResult<MatsuratItem[]> {
  return useServiceQuery(
    ['matsurat', period, edition],
    ({ contentDatabase }) => listMatsuratItems(contentDatabase, period, edition),
    { placeholderData: keepPreviousData },
  );
}

/** The date on which the reader opened or last returned to the foreground, so that midnight interrupts no reading. */
export function useReadingDate(): LocalDate {
  const today = useToday();
  const isForeground = useIsForeground();
  const [session, setSession] = useState({ date: today, isForeground });
  if (session.isForeground !== isForeground) setSession({ date: today, isForeground });
  return session.date;
}

interface ReadingActions {
  countTap(): void;
  showItem(item: MatsuratItem): void;
}

export function useReadingActions(date: LocalDate, period: MatsuratPeriod, items: MatsuratItem[]): ReadingActions {
  const { system } = useServices();
  const record = worshipDays.getRecord(date);
  const getDay = useGetLatestValue(record);
  const updateDay = useRecordUpdate(record);
  const updateProgress = (update: (progress: MatsuratProgress) => MatsuratProgress): void =>
    updateDay((day) => ({ ...day, [period]: update(day[period]) }));

  return {
    countTap: () => {
      system.playHaptic(isLastTap(getDay()[period], items) ? 'success' : 'tap');
      updateProgress((progress) => countRecitation(progress, items));
    },
    showItem: (item) => updateProgress((progress) => openItem(progress, item)),
  };
}
