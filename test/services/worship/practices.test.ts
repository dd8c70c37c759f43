import { createPracticeFormSchema, insertPractice, listPracticesOnDate } from '@/services/worship/practices';

const createPractice = (id, startDate = '2027-01-15') => ({ id, title: id, startDate });
const parseTitle = (title) => createPracticeFormSchema([]).validateSync({ title }).title;

test('a title is trimmed and its whitespace is collapsed', () => {
  expect(parseTitle(' Dhuha \r\n prayer\t')).toBe('Dhuha prayer');
});

test.each(['a', '🤲'])('a title may have 60 of %s between spaces', (character) => {
  expect(parseTitle(`  ${character.repeat(60)}  `)).toBe(character.repeat(60));
});

test.each(['a', '🤲'])('a title of 61 of %s is refused', (character) => {
  expect(() => parseTitle(character.repeat(61))).toThrow('title must be at most 60 characters');
});

test('today lists a practice that starts tomorrow, as after the clock was set back', () => {
  const practices = [createPractice('Witr', '2027-01-16')];
  expect(listPracticesOnDate(practices, '2027-01-15', '2027-01-15')).toEqual(practices);
});

test('a title that is in use in another case is refused', () => {
  const schema = createPracticeFormSchema([createPractice('Witr')]);
  expect(() => schema.validateSync({ title: 'wITR' })).toThrow('title is already in use');
});

test('an earlier day lists the practices that had started', () => {
  const practices = ['2027-01-12', '2027-01-13', '2027-01-14'].map((date) => createPractice(date, date));
  expect(listPracticesOnDate(practices, '2027-01-13', '2027-01-15')).toEqual(practices.slice(0, 2));
});

test('an inserted practice replaces the one with its id', () => {
  const [first, second, third] = ['Dhuha', 'Witr', 'Charity'].map((id) => createPractice(id));
  const renamed = { ...second, title: 'Tahajjud' };
  expect(insertPractice([first, second, third], renamed, 1)).toEqual([first, renamed, third]);
});
