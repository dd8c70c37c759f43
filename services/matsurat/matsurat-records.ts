import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import { MATSURAT_EDITIONS } from '@/types/matsurat';

export const matsuratSettingsRecord = defineRecord(
  'matsuratSettings',
  v.object({ edition: v.picklist(MATSURAT_EDITIONS) }),
  { edition: 'sughra' },
);
