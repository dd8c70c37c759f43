import { object, string } from 'yup';

import { defineRecord } from '@/services/storage/records';
import { MATSURAT_EDITIONS } from '@/types/matsurat';

export const matsuratSettingsRecord = defineRecord(
  'matsuratSettings',
  object({ edition: string().oneOf(MATSURAT_EDITIONS).required() }).required(),
  { edition: 'sughra' },
);
