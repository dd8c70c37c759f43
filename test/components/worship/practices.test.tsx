import { fireEvent, screen } from '@testing-library/react-native';

import { practicesRecord } from '@/services/worship/worship-records';
import { renderApp } from '@/test/support/render-app';
import { getCheckbox, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

async function renderPractices(titles) {
  const phone = createTestPhone();
  const practices = titles.map((title) => ({ id: title, title, startDate: '2027-01-15' }));
  await phone.repository.update(practicesRecord, () => practices);
  return renderApp('/worship', phone);
}

async function submitTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Name'), title);
  await pressControl('button', 'Save');
}

async function addPractice(title) {
  await pressControl('button', 'Add a practice');
  await submitTitle(title);
}

async function chooseOption(title, option) {
  await pressControl('button', `Options for ${title}`);
  await pressControl('button', option);
}

async function readTitles(phone) {
  return (await phone.repository.read(practicesRecord)).map((practice) => practice.title);
}

test('acceptance check 10: a practice is added, ticked and deleted', async () => {
  await renderApp('/worship');
  expect(screen.getByText('Add your first practice')).toBeOnTheScreen();

  await addPractice('Dhuha prayer');
  expect(getCheckbox('Dhuha prayer')).not.toBeChecked();

  await pressControl('checkbox', 'Dhuha prayer');
  expect(getCheckbox('Dhuha prayer')).toBeChecked();

  await chooseOption('Dhuha prayer', 'Delete');
  expect(screen.queryByText('Dhuha prayer')).toBeNull();
  expect(screen.getByText('Add your first practice')).toBeOnTheScreen();
});

test('undo restores a deleted practice at its index, with its tick', async () => {
  const phone = await renderPractices(['Dhuha', 'Witr', 'Charity']);
  await pressControl('checkbox', 'Witr');
  await chooseOption('Witr', 'Delete');
  await pressControl('button', 'Undo');
  expect(await readTitles(phone)).toEqual(['Dhuha', 'Witr', 'Charity']);
  expect(getCheckbox('Witr')).toBeChecked();
});

test('a renamed practice keeps its index and its tick', async () => {
  const phone = await renderPractices(['Dhuha', 'Witr']);
  await pressControl('checkbox', 'Dhuha');
  await chooseOption('Dhuha', 'Edit');
  await submitTitle('  Tahajjud ');
  expect(await readTitles(phone)).toEqual(['Tahajjud', 'Witr']);
  expect(getCheckbox('Tahajjud')).toBeChecked();
});

test.each([
  ['   ', 'Give the practice a name.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
  ['WITR', 'This practice is already on your list.'],
])('the title %j is refused with its reason', async (title, expectedMessage) => {
  const phone = await renderPractices(['Witr']);
  await addPractice(title);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readTitles(phone)).toEqual(['Witr']);
});

test('a suggestion fills the name', async () => {
  await renderApp('/worship');
  await pressControl('button', 'Add a practice');
  await pressControl('button', 'Witr prayer');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Witr prayer');
});

test('a practice that is on the list in another case is not suggested', async () => {
  await renderPractices(['witr PRAYER']);
  await pressControl('button', 'Add a practice');
  expect(screen.queryByText('Witr prayer')).toBeNull();
});

test('a failed save keeps the form open with the typed title', async () => {
  const phone = await renderApp('/worship');
  phone.keyValueStore.isWriteFailing = true;
  await addPractice('Tahajjud');
  expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tahajjud');
});

test('a failed deletion brings the practice back', async () => {
  const phone = await renderPractices(['Witr']);
  phone.keyValueStore.isWriteFailing = true;
  await chooseOption('Witr', 'Delete');
  expect(getCheckbox('Witr')).toBeOnTheScreen();
  expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
});

test('a new practice does not count as missed on earlier days', async () => {
  await renderPractices(['Witr']);
  expect(screen.getByRole('radio', { name: /14 January, 0 of 7/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /15 January, 0 of 8/ })).toBeOnTheScreen();
});

test('a full list states its limit in place of the form', async () => {
  await renderPractices(Array.from({ length: 50 }, (_, index) => `Practice ${index}`));
  await pressControl('button', 'Add a practice');
  expect(screen.getByText(/up to 50 practices/)).toBeOnTheScreen();
});
