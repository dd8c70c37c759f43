import { createPracticeFormSchema, listPracticesOnDate } from '@/services/worship/practices';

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
  const practices = [{ id: '1', title: 'Witr', startDate: '2027-01-16' }];
  expect(listPracticesOnDate(practices, '2027-01-15', '2027-01-15')).toEqual(practices);
});
