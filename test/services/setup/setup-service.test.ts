import { delay } from 'es-toolkit';

import { ApiError } from '@/services/api/api-error';
import { getLimits } from '@/services/limits/current-limits';
import { AuthorizationRequiredError } from '@/services/pin/authorization';
import { suggestLimits, SUGGESTION_TIMEOUT_MS } from '@/services/setup/limit-suggestion';
import {
  isLocationRequested,
  listSetupPermissions,
  listSetupSteps,
  listVendorSettings,
} from '@/services/setup/setup-plan';
import { DEFAULT_ANSWERS, setupProgressRecord } from '@/services/setup/setup-records';
import {
  acceptLimits,
  beginSetupRerun,
  cancelSetupRerun,
  completeSetup,
  getChosenLimits,
  updateSetupProgress,
} from '@/services/setup/setup-service';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import { setUpLockedPin } from '@/test/services/pin/pin-fixtures';
import { createPhoneWithData } from '@/test/support/stored-data';
import { createTestPhone } from '@/test/support/test-phone';
import type { GuardStatus } from '@/types/guard';
import type { Goal, SetupAnswers } from '@/types/setup';

const DEFAULT_LIMITS = { social: 60, messaging: 60, games: 45 };

afterEach(() => jest.useRealTimers());

test.each<[SetupAnswers, string[]]>([
  [{ goals: ['worship'], audience: 'self' }, []],
  [{ goals: ['screenTime'], audience: 'self' }, ['limits']],
  [{ goals: ['protection'], audience: 'self' }, ['protection']],
  [{ goals: ['worship'], audience: 'child' }, ['protection']],
  [{ goals: ['screenTime'], audience: 'shared' }, ['limits', 'protection']],
])('%j adds the steps %j', (answers, addedSteps) => {
  expect(listSetupSteps(answers)).toEqual(['language', 'goals', 'audience', 'permissions', ...addedSteps, 'summary']);
});

test.each<[Goal, string[]]>([
  ['worship', ['location', 'notifications', 'exactAlarms', 'battery']],
  ['screenTime', ['usageAccess', 'overlay', 'notifications', 'battery']],
  ['protection', ['usageAccess', 'overlay', 'notifications', 'battery']],
])('the goal %s needs only %j', (goal, permissions) => {
  expect(listSetupPermissions([goal])).toEqual(permissions);
});

test.each<[string, boolean, Goal[], string[]]>([
  ['Google', false, ['screenTime'], []],
  ['OPPO', true, ['screenTime'], ['autostart']],
  ['Xiaomi', true, ['screenTime', 'worship'], ['autostart', 'backgroundActivityStart']],
  ['Xiaomi', true, ['worship'], ['autostart']],
])('%s (autostart %s) with the goals %j needs %j', (manufacturer, hasVendorAutostart, goals, settings) => {
  expect(listVendorSettings(goals, { manufacturer, hasVendorAutostart } as GuardStatus)).toEqual(settings);
});

test.each([
  ['before any answer', null, null, false],
  ['while the goals are being chosen', null, { goals: ['worship'], step: 'audience' }, false],
  ['from the permissions step on', null, { goals: ['worship'], step: 'permissions' }, true],
  ['after setup for worship', { goals: ['worship'] }, null, true],
  ['after setup for screen time', { goals: ['screenTime'] }, null, false],
  ['in a rerun that dropped worship', { goals: ['worship'] }, { goals: ['screenTime'], step: 'limits' }, false],
])('whether the location is requested %s', (_name, answers, progress, isRequested) => {
  expect(isLocationRequested(answers, progress)).toBe(isRequested);
});

describe('suggested limits', () => {
  test('are requested with the answers and the language, and nothing else', async () => {
    const phone = createTestPhone();
    const request = jest.spyOn(phone.api, 'suggestLimits');
    await suggestLimits(phone, { ...DEFAULT_ANSWERS, step: 'limits' } as SetupAnswers);
    expect(request.mock.calls).toEqual([[{ language: 'en', ...DEFAULT_ANSWERS }]]);
  });

  test('are the defaults offline', async () => {
    const phone = createTestPhone();
    phone.network.setOnline(false);
    expect(await suggestLimits(phone, DEFAULT_ANSWERS)).toEqual({ limits: DEFAULT_LIMITS, reason: null });
  });

  test('are not requested offline', async () => {
    const phone = createTestPhone();
    const request = jest.spyOn(phone.api, 'suggestLimits');
    phone.network.setOnline(false);
    await suggestLimits(phone, DEFAULT_ANSWERS);
    expect(request).not.toHaveBeenCalled();
  });

  test('are those of a reply that takes 4.9 seconds', async () => {
    jest.useFakeTimers();
    const phone = createTestPhone();
    const reply = { limits: { social: 5, messaging: 5, games: 5 }, reason: 'A slow reply' };
    jest.spyOn(phone.api, 'suggestLimits').mockReturnValue(delay(4900).then(() => reply));
    const suggestion = suggestLimits(phone, DEFAULT_ANSWERS);
    await jest.advanceTimersByTimeAsync(4900);
    expect(await suggestion).toEqual(reply);
  });

  test('are the defaults when the server refuses', async () => {
    const phone = createTestPhone();
    jest.spyOn(phone.api, 'suggestLimits').mockRejectedValue(new ApiError('rate_limited'));
    expect(await suggestLimits(phone, DEFAULT_ANSWERS)).toEqual({ limits: DEFAULT_LIMITS, reason: null });
  });

  test('are the defaults after the timeout', async () => {
    jest.useFakeTimers();
    const phone = createTestPhone();
    jest.spyOn(phone.api, 'suggestLimits').mockReturnValue(new Promise(() => {}));
    const suggestion = suggestLimits(phone, DEFAULT_ANSWERS);
    await jest.advanceTimersByTimeAsync(SUGGESTION_TIMEOUT_MS);
    expect(await suggestion).toEqual({ limits: DEFAULT_LIMITS, reason: null });
  });
});

test('a fresh install has no chosen limits', async () => {
  expect(await getChosenLimits(createTestPhone())).toBeNull();
});

test('limits that were set outside the wizard count as chosen', async () => {
  const phone = createPhoneWithData({ limits: exportFixture.records.limits });
  expect(await getChosenLimits(phone)).toMatchObject({ games: 45 });
});

test.each([
  { goals: ['sleep'] },
  { audience: 'pet' },
  { step: 'payment' },
  { limits: { ...DEFAULT_LIMITS, games: 7 } },
])('the progress %j is refused', async (changes) => {
  await expect(updateSetupProgress(createTestPhone(), changes)).rejects.toThrow(Object.keys(changes)[0]);
});

test('limits accepted in a first run are kept', async () => {
  const phone = createTestPhone();
  await acceptLimits(phone, DEFAULT_LIMITS);
  await completeSetup(phone);
  expect((await getLimits(phone)).social.dailyMinutes).toBe(60);
});

test('limits accepted in a first run are turned off when their goal is removed', async () => {
  const phone = createTestPhone();
  await acceptLimits(phone, DEFAULT_LIMITS);
  await updateSetupProgress(phone, { goals: ['worship'] });
  await completeSetup(phone);
  expect((await getLimits(phone)).social.dailyMinutes).toBe(0);
});

describe('a rerun', () => {
  test('starts from the last answers', async () => {
    const phone = createPhoneWithData(exportFixture.records);
    await beginSetupRerun(phone);
    expect(await phone.repository.read(setupProgressRecord)).toMatchObject(exportFixture.records.setup);
  });

  test('changes nothing when every step is accepted', async () => {
    const phone = createPhoneWithData(exportFixture.records);
    await beginSetupRerun(phone);
    await acceptLimits(phone, (await getChosenLimits(phone))!);
    await completeSetup(phone);
    expect(await phone.repository.readAll()).toEqual(exportFixture.records);
  });

  test('keeps the limits when their goal is removed', async () => {
    const phone = createPhoneWithData(exportFixture.records);
    await beginSetupRerun(phone);
    await updateSetupProgress(phone, { goals: ['worship'], limits: DEFAULT_LIMITS });
    await completeSetup(phone);
    expect(await getLimits(phone)).toEqual(exportFixture.records.limits);
  });

  test('keeps limits that the user turned off', async () => {
    const phone = createPhoneWithData({ setup: DEFAULT_ANSWERS });
    expect(await getChosenLimits(phone)).toEqual({ social: 0, messaging: 0, games: 0 });
  });

  test('resumes at its step, without limits that may be outdated', async () => {
    const phone = createPhoneWithData();
    await beginSetupRerun(phone);
    expect(await phone.repository.read(setupProgressRecord)).toMatchObject({ step: 'limits', limits: null });
  });

  test('leaves nothing behind when it is cancelled', async () => {
    const phone = createPhoneWithData(exportFixture.records);
    await beginSetupRerun(phone);
    await cancelSetupRerun(phone);
    expect(await phone.repository.readAll()).toEqual(exportFixture.records);
  });

  test('is refused without the PIN', async () => {
    const phone = createPhoneWithData(exportFixture.records);
    await setUpLockedPin(phone);
    await expect(beginSetupRerun(phone)).rejects.toThrow(AuthorizationRequiredError);
  });
});
