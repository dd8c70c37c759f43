import * as v from 'valibot';

import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import {
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  finiteNumberSchema,
  instantSchema,
} from '@/services/storage/schemas';
import type { GuardPermission } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';

/** From the weakest to the strongest. */
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const PROTECTION_PERMISSIONS: GuardPermission[] = ['usageAccess', 'overlay', 'accessibility'];

export const MAXIMUM_BLOCK_EVENTS_PER_DAY = 2000;
export const MAXIMUM_LOG_ENTRY_COUNT = 500;

const idSchema = createIdSchema(100);

export const protectionSettingsRecord = defineRecord(
  'protectionSettings',
  v.object({ isEnabled: v.boolean(), sensitivity: v.picklist(SENSITIVITIES) }),
  { isEnabled: false, sensitivity: 'medium' },
);

export type ProtectionSettings = typeof protectionSettingsRecord.defaultValue;

const blockEventSchema = v.object({
  id: idSchema,
  at: instantSchema,
  packageName: createTextSchema(255),
});

/** One record per local date. */
export const blockEventsFamily = defineRecordFamily(
  'blockEvents',
  createListSchema(blockEventSchema, MAXIMUM_BLOCK_EVENTS_PER_DAY),
  [],
);

const guardLogEntrySchema = v.object({
  id: idSchema,
  at: instantSchema,
  type: v.picklist([
    'notRunning',
    'permissionRevoked',
    'clockChanged',
    'uninstallGuardDisabled',
    'pinLockout',
    'pinReset',
    'protectionDisabled',
    'limitRaised',
    'settingRestored',
    'settingLost',
  ]),
  isReviewed: v.optional(v.boolean()),
  // Each of these is present when the `GuardEvent` of the same `type` has it.
  feature: v.optional(v.picklist(['limits', 'protection'])),
  startedAt: v.optional(instantSchema),
  permission: v.optional(v.picklist(PROTECTION_PERMISSIONS)),
  shiftMs: v.optional(finiteNumberSchema),
  // These belong to `limitRaised`, whose `dailyMinutes` is 0 when the limit was turned off.
  category: v.optional(v.picklist(LIMIT_CATEGORIES)),
  dailyMinutes: v.optional(createIntegerSchema(0)),
});

export type GuardLogEntry = v.InferOutput<typeof guardLogEntrySchema>;

/** Oldest first, in order of arrival and not of `at`, so that setting the clock back cannot bury an entry. */
export const guardLogRecord = defineRecord(
  'guardLog',
  createListSchema(guardLogEntrySchema, MAXIMUM_LOG_ENTRY_COUNT),
  [],
);
