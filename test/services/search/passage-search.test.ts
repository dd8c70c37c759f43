import { searchHadith } from '@/services/search/hadith-search';
import { searchPassages } from '@/services/search/passage-search';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

async function searchLabels(question, language = 'en') {
  const passages = await searchPassages(database, question, { language, limit: 5 });
  return passages.map((passage) =>
    passage.kind === 'verse' ? `${passage.surah}:${passage.ayah}` : `${passage.collection} ${passage.number}`,
  );
}

test('a question gets verses and hadith together', async () => {
  expect(await searchLabels('How do I control my anger?')).toEqual(expect.arrayContaining(['3:134', 'arbain 16']));
});

test('an Indonesian question about anger gets its hadith', async () => {
  expect(await searchLabels('Bagaimana cara menahan marah?', 'id')).toContain('riyad 45');
});

test('verses and hadith together stay within the limit', async () => {
  expect(await searchLabels('hadits tentang sabar', 'id')).toHaveLength(5);
});

test.each([
  ['charity', 2],
  ['hadith about charity', 3],
])('"%s" gives hadith %i of the 5 results', async (question, expectedCount) => {
  expect((await searchLabels(question)).filter((label) => !label.includes(':'))).toHaveLength(expectedCount);
});

test('a question about one verse gets only that verse', async () => {
  expect(await searchLabels('Explain 2:286')).toEqual(['2:286']);
});

test.each([
  'best pizza in Jakarta',
  'how do I fix my car engine',
  'what is the capital of France',
  'resep nasi goreng enak',
  'cara install aplikasi whatsapp',
  'hello',
  'asdfgh qwerty',
  '',
])('"%s" has no real match and gets nothing', async (question) => {
  expect(await searchLabels(question)).toEqual([]);
});

test.each([
  ['intention', 'en'],
  ['niat', 'id'],
  ['الأعمال بالنيات', 'en'],
])('hadith search for "%s" lists the first of Arbain first', async (query, language) => {
  const [hadith] = await searchHadith(database, query, { language, limit: 5 });
  expect(hadith).toMatchObject({ collection: 'arbain', number: 1 });
});

test('hadith search finds nothing for a query of 201 characters', async () => {
  expect(await searchHadith(database, 'anger'.padEnd(201, '.'), { language: 'en', limit: 5 })).toEqual([]);
});
