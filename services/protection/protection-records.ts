import { array, boolean, number, object, string, type InferType } from 'yup';

import { defineRecord, defineRecordFamily, instantSchema } from '@/services/storage/records';
import type { GuardPermission } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';

/** From the weakest to the strongest. */
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const PROTECTION_PERMISSIONS: GuardPermission[] = ['usageAccess', 'overlay', 'accessibility'];

export const MAXIMUM_BLOCK_EVENTS_PER_DAY = 2000;
export const MAXIMUM_LOG_ENTRY_COUNT = 500;

const idSchema = string().max(100).required();

export const protectionSettingsRecord = defineRecord(
  'protectionSettings',
  object({ isEnabled: boolean().required(), sensitivity: string().oneOf(SENSITIVITIES).required() }),
  { isEnabled: false, sensitivity: 'medium' },
);

export type ProtectionSettings = typeof protectionSettingsRecord.defaultValue;

const blockEventSchema = object({
  id: idSchema,
  at: instantSchema,
  packageName: string().max(255).defined(),
});

/** One record per local date. */
export const blockEventsFamily = defineRecordFamily(
  'blockEvents',
  array(blockEventSchema.required()).max(MAXIMUM_BLOCK_EVENTS_PER_DAY).required(),
  [],
);

const guardLogEntrySchema = object({
  id: idSchema,
  at: instantSchema,
  type: string()
    .oneOf([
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
    ] as const)
    .required(),
  isReviewed: boolean(),
  // Each of these is present when the `GuardEvent` of the same `type` has it.
  feature: string().oneOf(['limits', 'protection'] as const),
  startedAt: instantSchema.optional(),
  permission: string().oneOf(PROTECTION_PERMISSIONS),
  shiftMs: number(),
  // These belong to `limitRaised`, whose `dailyMinutes` is 0 when the limit was turned off.
  category: string().oneOf(LIMIT_CATEGORIES),
  dailyMinutes: number().integer().min(0),
});

export type GuardLogEntry = InferType<typeof guardLogEntrySchema>;

/** Oldest first, in order of arrival and not of `at`, so that setting the clock back cannot bury an entry. */
export const guardLogRecord = defineRecord(
  'guardLog',
  array(guardLogEntrySchema.required()).max(MAXIMUM_LOG_ENTRY_COUNT).required(),
  [],
);
