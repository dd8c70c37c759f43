import { pick } from 'es-toolkit';

import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { findTodayNotice } from '@/services/today/today-notice';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { createPhoneWithData } from '@/test/support/stored-data';
import { PERMISSION_NAMES, type PermissionName } from '@/types/permissions';
import { PRAYERS } from '@/types/prayer';
import { createKeyedObject } from '@/utils/keyed-object';

type Case = [string, (keyof typeof storageFixture)[], readonly PermissionName[], object | null];

test.each<Case>([
  ['everything works', ['limits', 'prayer-settings', 'protectionSettings'], [], null],
  ['no feature is in use', [], PERMISSION_NAMES, null],
  [
    'protection and limits lack the overlay',
    ['limits', 'protectionSettings'],
    ['overlay'],
    { type: 'protectionPaused' },
  ],
  [
    'limits and the Adhan both lack a permission',
    ['limits', 'prayer-settings'],
    ['overlay', 'notifications'],
    { type: 'limits', problem: 'overlay' },
  ],
  [
    'the Adhan is late and the battery saver on',
    ['limits', 'prayer-settings'],
    ['exactAlarms', 'battery'],
    { type: 'adhan' },
  ],
  ['only the battery saver is on', ['limits'], ['battery'], { type: 'limits', problem: 'battery' }],
  ['a rerun of the wizard was interrupted', ['setup-progress'], [], { type: 'unfinishedSetup' }],
])('the notice when %s', async (_name, recordKeys, missingPermissions, expectedNotice) => {
  const phone = createPhoneWithData(pick(storageFixture, recordKeys));
  await syncGuardPolicy(phone);
  for (const name of missingPermissions) phone.permissions.setGranted(name, false);
  expect(await findTodayNotice(phone)).toEqual(expectedNotice);
});

test('an Adhan that is off for every prayer needs no permission', async () => {
  const isAdhanOn = createKeyedObject(PRAYERS, () => false);
  const phone = createPhoneWithData({ 'prayer-settings': { ...storageFixture['prayer-settings'], isAdhanOn } });
  await syncGuardPolicy(phone);
  phone.permissions.setGranted('notifications', false);
  expect(await findTodayNotice(phone)).toBeNull();
});

test('a prayer pause without limits needs no notice', async () => {
  const phone = createPhoneWithData({ 'prayer-settings': { ...storageFixture['prayer-settings'], pauseMinutes: 10 } });
  await syncGuardPolicy(phone);
  expect(await findTodayNotice(phone)).toBeNull();
});
