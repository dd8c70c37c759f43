import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Snackbar } from '@/components/ui/Snackbar';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Wheel, WHEEL_ITEM_HEIGHT } from '@/components/ui/Wheel';
import { useServiceQuery } from '@/hooks/service-query';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { flushUpdates, renderWithProviders } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button isBusy label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a switch reports the opposite of its state', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<SwitchRow isOn title="Adhan" onChange={onChange} />);
  await pressControl('switch', 'Adhan');
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('a search field can be cleared', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(<SearchField label="Search" value="mercy" onChangeText={onChangeText} />);
  await pressButton('Clear');
  expect(onChangeText.mock.calls).toEqual([['']]);
});

test("a field's error replaces its hint", async () => {
  await renderWithProviders(<TextField label="Verse" hint="1 to 7" error="Too high" />);
  expect(screen.getByText(/1 to 7|Too high/)).toHaveTextContent('Too high');
});

test('a progress bar stops at 100%', async () => {
  await renderWithProviders(<ProgressBar label="Download" fraction={1.4} />);
  expect(screen.getByLabelText('Download')).toHaveAccessibilityValue({ now: 100 });
});

test('a menu closes when an action is chosen', async () => {
  const onDismiss = jest.fn();
  const actions = [{ title: 'Share', icon: 'share', onPress: jest.fn() }];
  await renderWithProviders(<ActionMenu title="Verse" actions={actions} onDismiss={onDismiss} />);
  await pressButton('Share');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("Android's Back dismisses a dialog", async () => {
  const onDismiss = jest.fn();
  await renderWithProviders(<Dialog title="Delete?" onDismiss={onDismiss} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a failed query can be tried again', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue('Loaded');
  function Content() {
    return <QueryView query={useServiceQuery(['content'], load)}>{(text) => <Text>{text}</Text>}</QueryView>;
  }
  await renderWithProviders(<Content />);
  await pressButton('Try again');
  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

describe('a stepper from 1 to 9 in steps of 5', () => {
  async function renderStepper(value) {
    const onChange = jest.fn();
    await renderWithProviders(
      <StepperRow title="Count" value={value} minimum={1} maximum={9} step={5} onChange={onChange} />,
    );
    return onChange;
  }

  test.each([
    [2, 'Increase', 7],
    [7, 'Increase', 9],
    [7, 'Decrease', 2],
    [2, 'Decrease', 1],
  ])('at %d, %s gives %d', async (value, direction, expectedValue) => {
    const onChange = await renderStepper(value);
    await pressButton(`${direction} Count`);
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  test.each([
    [9, 'Increase'],
    [1, 'Decrease'],
  ])('at %d, %s is disabled', async (value, direction) => {
    await renderStepper(value);
    expect(screen.getByRole('button', { name: `${direction} Count` })).toBeDisabled();
  });
});

describe('a wheel of 0, 5 and 10 that is at 0', () => {
  let onChange;
  let phone;

  function scrollTo(y) {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y } } });
  }

  beforeEach(async () => {
    onChange = jest.fn();
    phone = await renderWithProviders(
      <Wheel label="Minutes" unit="min" values={[0, 5, 10]} value={0} onChange={onChange} />,
    );
  });

  test.each([
    [0.4, []],
    [0.6, [[5]]],
    [9, [[10]]],
  ])('scrolled by %d items reports %j', (itemCount, expectedCalls) => {
    scrollTo(itemCount * WHEEL_ITEM_HEIGHT);
    expect(onChange.mock.calls).toEqual(expectedCalls);
  });

  test.each([
    ['increment', [[5]]],
    ['decrement', []],
  ])("after TalkBack's %s reports %j", (actionName, expectedCalls) => {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onChange.mock.calls).toEqual(expectedCalls);
  });

  test('vibrates at a step', () => {
    scrollTo(WHEEL_ITEM_HEIGHT);
    expect(phone.system.haptics).toEqual(['selection']);
  });
});

describe('a snackbar', () => {
  const undo = jest.fn();

  function Trigger() {
    const { showSnackbar } = useSnackbar();
    const action = { label: 'Undo', onPress: undo };
    return <Button label="Delete" onPress={() => showSnackbar({ message: 'Deleted', action })} />;
  }

  beforeEach(async () => {
    await renderWithProviders(
      <>
        <Trigger />
        <Snackbar />
      </>,
    );
    await pressButton('Delete');
  });

  test('disappears after 6 seconds', async () => {
    await flushUpdates(6000);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  test('starts its 6 seconds again with a new message', async () => {
    await flushUpdates(5000);
    await pressButton('Delete', 5000);
    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });

  test('disappears when its action is pressed', async () => {
    await pressButton('Undo');
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
