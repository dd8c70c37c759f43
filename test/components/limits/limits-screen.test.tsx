import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadSampleWeek } from '@/dev/sample-week';
import { getLimits } from '@/services/limits/current-limits';
import { setDailyMinutes, setTherapy } from '@/services/limits/limits-service';
import { renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';
import { DAY_MS } from '@/utils/local-date';

function adjustWheel(name: string, actionName: string, stepCount = 1) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

async function createPhoneWithSocialLimit(dailyMinutes: number) {
  const phone = createTestPhone();
  await setDailyMinutes(phone, { social: dailyMinutes });
  return phone;
}

test('acceptance check 4: after 7 days of therapy from 60 towards 30 in steps of 10, the limit reads 50', async () => {
  const phone = await createPhoneWithSocialLimit(60);
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 30, stepMinutes: 10 } });
  await renderApp('/guard', phone);
  act(() => phone.clock.advance(7 * DAY_MS));
  expect(await screen.findByText('0h50')).toBeOnTheScreen();
});

test('the wheel is operable with TalkBack in 5-minute steps', async () => {
  await renderApp('/guard');
  await pressControl('button', 'Games limit');
  adjustWheel('Hours', 'increment');
  adjustWheel('Minutes', 'increment', 3);
  await pressControl('button', 'Set');
  expect(screen.getByText('1h15')).toBeOnTheScreen();
});

test('the wheel stops at 12h00', async () => {
  const phone = await renderApp('/guard', await createPhoneWithSocialLimit(11 * 60 + 30));
  await pressControl('button', 'Social media limit');
  adjustWheel('Hours', 'increment', 2);
  await pressControl('button', 'Set');
  expect((await getLimits(phone)).social.dailyMinutes).toBe(720);
});

test('0h00 turns a limit off', async () => {
  await renderApp('/guard', await createPhoneWithSocialLimit(5));
  await pressControl('button', 'Social media limit');
  adjustWheel('Minutes', 'decrement');
  await pressControl('button', 'Set');
  expect(screen.getByText('Set a daily limit to get started')).toBeOnTheScreen();
});

test('the status row leads to the missing permission', async () => {
  const phone = await createPhoneWithSocialLimit(60);
  phone.permissions.setGranted('overlay', false);
  await renderApp('/guard', phone);
  await pressControl('button', /The reminder cannot appear yet/);
  expect(screen.getByText('Limits are active')).toBeOnTheScreen();
});

test('turning therapy on shows the date on which it reaches the goal', async () => {
  await renderApp('/limits/therapy', await createPhoneWithSocialLimit(60));
  await pressControl('switch', /Social media/);
  await pressControl('button', 'Set');
  expect(screen.getByText('You reach your goal on 5 Feb 2027')).toBeOnTheScreen();
});

test('a therapy goal of 0h00 is explained and cannot be set', async () => {
  await renderApp('/limits/therapy', await createPhoneWithSocialLimit(10));
  await pressControl('switch', /Social media/);
  adjustWheel('Minutes', 'decrement');
  expect(screen.getByText(/0h00 would turn the limit off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set' })).toBeDisabled();
});

test('a goal after the previous one was reached starts from a valid value', async () => {
  const phone = await createPhoneWithSocialLimit(60);
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 50, stepMinutes: 10 } });
  phone.clock.advance(7 * DAY_MS);
  await renderApp('/limits/therapy', phone);
  await pressControl('button', /Goal/);
  expect(screen.getByRole('button', { name: 'Set' })).toBeEnabled();
});

test('a limit that ends the therapy says so', async () => {
  const phone = await createPhoneWithSocialLimit(10);
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 5, stepMinutes: 5 } });
  await renderApp('/guard', phone);
  await pressControl('button', 'Social media limit');
  adjustWheel('Minutes', 'decrement');
  await pressControl('button', 'Set');
  expect(screen.getByText(/Therapy mode is off/)).toBeOnTheScreen();
});

describe('the sample week', () => {
  beforeEach(async () => {
    const phone = createTestPhone();
    await loadSampleWeek(phone);
    await renderApp('/guard', phone);
  });

  test('a card shows the usage and the number of apps', () => {
    expect(screen.getByText('42 min used · 4 apps')).toBeOnTheScreen();
  });

  test('only the category at its limit is marked', () => {
    expect(screen.getAllByText('Limit reached')).toHaveLength(1);
  });
});

test('Today shows usage against each limit', async () => {
  const phone = createTestPhone();
  await loadSampleWeek(phone);
  await renderApp('/', phone);
  expect(screen.getByText('42 min of 1 h')).toBeOnTheScreen();
});
