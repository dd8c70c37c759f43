import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { Rect } from 'react-native-svg';

import { ArabicText } from '@/components/ui/ArabicText';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Fab } from '@/components/ui/Fab';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { flushUpdates, renderWithProviders } from '@/test/support/render-app';

function setWindow(changes) {
  const dimensions = { ...Dimensions.get('window'), ...changes };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

test.each([
  [1, 20, 42],
  [1.15, 23, 48.3],
  [2, 26, 54.6],
])('at font scale %d, Arabic has size %d and line height %d', async (fontScale, fontSize, lineHeight) => {
  setWindow({ fontScale });
  await renderWithProviders(<ArabicText size={20}>بِسْمِ</ArabicText>);

  expect(screen.getByText('بِسْمِ')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('بِسْمِ')).toHaveStyle({
    fontSize: expect.closeTo(fontSize),
    lineHeight: expect.closeTo(lineHeight),
  });
});

test('Android scales text that has no maximum scale', async () => {
  setWindow({ fontScale: 2 });
  await renderWithProviders(<Text>Body</Text>);

  expect(screen.getByText('Body')).toHaveProp('allowFontScaling', true);
  expect(screen.getByText('Body')).toHaveStyle({ fontSize: 15 });
});

test('aria-live on text reaches Android as a live region', async () => {
  await renderWithProviders(<Text aria-live="polite">Wrong PIN</Text>);

  expect(screen.getByText('Wrong PIN')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test.each([
  [1, 0],
  [2, 1],
])('at font scale %d, the title column of a row holds %d values', async (fontScale, valueCount) => {
  setWindow({ fontScale });
  await renderWithProviders(<Row title="Language" value="English" />);

  let titleColumn = screen.getByText('Language');
  while (titleColumn.type !== 'View') titleColumn = titleColumn.parent;
  expect(within(titleColumn).queryAllByText('English')).toHaveLength(valueCount);
});

test('the dusk gradient follows the size of its card', async () => {
  await renderWithProviders(<DuskSurface>{null}</DuskSurface>);

  const background = screen.UNSAFE_root.find((node) => node.type === 'View' && node.props.onLayout);
  fireEvent(background, 'layout', { nativeEvent: { layout: { width: 320, height: 240 } } });

  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.height)).toEqual([240, 240]);
});

test('a field with autoFocus is focused after its dialog has opened', async () => {
  await renderWithProviders(<TextField autoFocus label="Verse" />);
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  expect(focus).not.toHaveBeenCalled();

  await flushUpdates(500);

  expect(focus).toHaveBeenCalledTimes(1);
});

test.each([
  [844, 0],
  [640, 1],
])('in a window of height %d, the main action shows %d labels', async (height, labelCount) => {
  setWindow({ height });
  await renderWithProviders(<Fab icon="plus" label="Add" onPress={jest.fn()} />);

  expect(within(screen.getByRole('button', { name: 'Add' })).queryAllByText('Add')).toHaveLength(labelCount);
});
