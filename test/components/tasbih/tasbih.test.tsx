import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '@/test/support/render-app';
import { advanceClock, pressControl, pressRepeatedly } from '@/test/support/screen-actions';
import { restartPhone } from '@/test/support/test-phone';
import { HOUR_MS } from '@/utils/local-date';

const getCounter = () => screen.getByLabelText(/^Count: /);
const tapCounter = (tapCount) => pressRepeatedly(getCounter(), tapCount);

test('1,000 rapid taps followed by a restart give exactly 1,000', async () => {
  const phone = await renderApp('/worship/tasbih');
  await tapCounter(1000);
  screen.unmount();
  await renderApp('/worship/tasbih', restartPhone(phone));
  expect(getCounter()).toHaveAccessibleName('Count: 1000');
});

test('the screen shows every tap while storage lags behind', async () => {
  const phone = await renderApp('/worship/tasbih');
  const { setEntries } = phone.keyValueStore;
  phone.keyValueStore.setEntries = async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, 25));
    await setEntries(entries);
  };
  for (let tapCount = 1; tapCount <= 100; tapCount++) {
    fireEvent.press(getCounter());
    await flushUpdates(tapCount % 10 === 0 ? 200 : 0);
    expect(getCounter()).toHaveAccessibleName(`Count: ${tapCount}`);
  }
});

test('each multiple of the target has a distinct haptic', async () => {
  const phone = await renderApp('/worship/tasbih');
  await tapCounter(66);
  const roundHaptics = [...Array(32).fill('tap'), 'success'];
  expect(phone.system.haptics).toEqual([...roundHaptics, ...roundHaptics]);
});

describe('after a reset', () => {
  beforeEach(async () => {
    await renderApp('/worship/tasbih');
    await tapCounter(5);
    await pressControl('button', 'Reset');
  });

  test('the count is 0', () => {
    expect(getCounter()).toHaveAccessibleName('Count: 0');
  });

  test('the day’s total is kept', () => {
    expect(screen.getByText('Today’s total: 5')).toBeOnTheScreen();
  });

  test('Undo keeps the taps made since', async () => {
    await tapCounter(2);
    await pressControl('button', 'Undo');
    expect(getCounter()).toHaveAccessibleName('Count: 7');
  });
});

describe('with a second phrase', () => {
  beforeEach(async () => {
    await renderApp('/worship/tasbih');
    await tapCounter(5);
    await pressControl('button', /Change the dhikr/);
    await pressControl('radio', /Astaghfirullāh/);
    await tapCounter(2);
  });

  test('the phrase has its own count', () => {
    expect(getCounter()).toHaveAccessibleName('Count: 2');
  });

  test('the day’s total covers both phrases', () => {
    expect(screen.getByText('Today’s total: 7')).toBeOnTheScreen();
  });
});

test('the preset 99 becomes the target', async () => {
  await renderApp('/worship/tasbih');
  await pressControl('radio', '99');
  await tapCounter(34);
  expect(screen.getByText('34 of 99')).toBeOnTheScreen();
});

test.each([
  ['100', '1 of 100'],
  ['0', 'Enter a whole number from 1 to 9999.'],
])('the custom target %j leads to %j', async (text, expectedText) => {
  await renderApp('/worship/tasbih');
  await tapCounter(1);
  await pressControl('radio', 'Custom');
  fireEvent.changeText(screen.getByDisplayValue('33'), text);
  await pressControl('button', 'Save');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after midnight', () => {
  beforeEach(async () => {
    const phone = await renderApp('/worship/tasbih');
    await tapCounter(5);
    await advanceClock(phone, 10 * HOUR_MS);
    await tapCounter(1);
  });

  test('the count continues', () => {
    expect(getCounter()).toHaveAccessibleName('Count: 6');
  });

  test('the day’s total restarts', () => {
    expect(screen.getByText('Today’s total: 1')).toBeOnTheScreen();
  });

  test('the last seven days list both totals', async () => {
    await pressControl('button', /Last 7 days/);
    expect(screen.getByLabelText('Today: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/15 January: 5$/)).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    const phone = await renderApp('/worship/tasbih');
    await tapCounter(2);
    phone.keyValueStore.isWriteFailing = true;
    await tapCounter(3);
  });

  test('the count is rolled back', () => {
    expect(getCounter()).toHaveAccessibleName('Count: 2');
  });

  test('the user is told', () => {
    expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
  });
});
