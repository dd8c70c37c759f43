import { act, screen } from '@testing-library/react-native';

import { worshipDays } from '@/services/worship/worship-records';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { advanceClock, getCheckbox, pressControl, pressRepeatedly } from '@/test/support/screen-actions';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { HOUR_MS } from '@/utils/local-date';

const SUGHRA_TAP_COUNT = 187;

const getCounter = () => screen.getByLabelText(/^Count a reading/);
const tapCounter = (tapCount) => pressRepeatedly(getCounter(), tapCount);
const getHeading = (name) => screen.getByRole('heading', { name });

test.each([
  ['05:00', 'Morning Al-Ma’tsurat'],
  ['16:00', 'Evening Al-Ma’tsurat'],
])('without a period, the reader at %s opens %s', async (time, expectedTitle) => {
  await renderApp('/matsurat', createTestPhone({ startMs: Date.parse(`2027-01-15T${time}+07:00`) }));
  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

test('a completed item opens the next one', async () => {
  await renderApp('/matsurat?period=morning');
  await tapCounter(1);
  expect(getHeading('Al-Fatihah')).toBeOnTheScreen();
});

test('the reader resumes at the same item and count after a restart', async () => {
  const phone = await renderApp('/matsurat?period=morning');
  await tapCounter(7);
  screen.unmount();
  await renderApp('/matsurat?period=morning', restartPhone(phone));
  expect(getHeading('Al-Ikhlas')).toBeOnTheScreen();
  expect(getCounter()).toHaveAccessibleName('Count a reading: 2 of 3');
});

test('the last tap marks the period done on Worship', async () => {
  await renderApp('/worship');
  await pressControl('button', /^Evening/);
  await tapCounter(SUGHRA_TAP_COUNT - 1);
  expect(getHeading("Du'a Rabithah")).toBeOnTheScreen();
  await tapCounter(1);
  await pressControl('button', 'Done');
  expect(getCheckbox('Evening Al-Ma’tsurat')).toBeChecked();
  expect(getCheckbox('Morning Al-Ma’tsurat')).not.toBeChecked();
});

test('switching to the kubra stays on the open item', async () => {
  await renderApp('/matsurat?period=morning');
  await tapCounter(5);
  await pressControl('radio', 'Kubra');
  expect(getHeading('Al-Ikhlas')).toBeOnTheScreen();
  expect(screen.getByText('17 of 43')).toBeOnTheScreen();
});

test('the tap that completes an item has its own haptic', async () => {
  const phone = await renderApp('/matsurat?period=morning');
  await tapCounter(8);
  expect(phone.system.haptics.slice(-3)).toEqual(['tap', 'tap', 'success']);
});

test('the arrows keep the count of an item', async () => {
  await renderApp('/matsurat?period=morning');
  await tapCounter(6);
  await pressControl('button', 'Next');
  await pressControl('button', 'Previous');
  expect(getCounter()).toHaveAccessibleName('Count a reading: 1 of 3');
});

test('"Read again" opens the first item', async () => {
  await renderApp('/matsurat?period=morning');
  await tapCounter(SUGHRA_TAP_COUNT);
  await pressControl('button', 'Read again');
  expect(screen.getByText('1 of 32')).toBeOnTheScreen();
});

test('the contents open any item', async () => {
  await renderApp('/matsurat?period=morning');
  await pressControl('button', /^Contents/);
  await pressControl('radio', /Sayyid al-Istighfar/);
  expect(getHeading('Sayyid al-Istighfar')).toBeOnTheScreen();
});

test('a du’a carries the notice about its translation', async () => {
  await renderApp('/matsurat?period=morning');
  expect(screen.getByText(/AI model and has not yet been reviewed by a scholar/)).toBeOnTheScreen();
});

test('a reading that crosses midnight counts for the day on which it began', async () => {
  const phone = await renderApp('/matsurat?period=evening');
  await tapCounter(1);
  await advanceClock(phone, 10 * HOUR_MS);
  await tapCounter(SUGHRA_TAP_COUNT - 1);
  expect((await phone.repository.read(worshipDays.getRecord('2027-01-15'))).evening.isDone).toBe(true);
});

test('a reader left in the background overnight starts the new day', async () => {
  const phone = await renderApp('/matsurat?period=morning');
  await tapCounter(2);
  act(() => phone.lifecycle.setForeground(false));
  await advanceClock(phone, 15 * HOUR_MS);
  act(() => phone.lifecycle.setForeground(true));
  await flushUpdates();
  expect(screen.getByText('1 of 32')).toBeOnTheScreen();
});

test('the screen stays on only while the reader is open', async () => {
  const phone = await renderApp('/matsurat');
  expect(phone.system.wakeLockCount).toBe(1);
  await pressControl('button', 'Back');
  expect(phone.system.wakeLockCount).toBe(0);
});
