import { readTopics } from '@/scripts/content/search/lexicon';
import { isStopWord } from '@/services/search/stop-words';
import { splitWords } from '@/services/search/text-analysis';
import { openTestContentDatabase } from '@/test/support/content-database';

async function findRoot(text, language) {
  const sql = 'SELECT root FROM search_word WHERE language = ? AND word = ?';
  const [{ root }] = await openTestContentDatabase().queryRows(sql, [language, splitWords(text, language)[0]]);
  return root;
}

test.each([
  ['en', 'children', 'child'],
  ['en', 'forgave', 'forgiveness'],
  ['id', 'bersabarlah', 'kesabaran'],
  ['id', 'pemimpin', 'memimpin'],
  ['id', 'menolong', 'pertolongan'],
  ['ar', 'الصابرين', 'اصبروا'],
  ['ar', 'الصيام', 'والصائمين'],
  ['ar', 'الإيمان', 'يؤمنون'],
])('in %s, "%s" and "%s" share a root', async (language, first, second) => {
  expect(await findRoot(first, language)).toBe(await findRoot(second, language));
});

test.each([
  ['id', 'masalah', 'masa'],
  ['id', 'meninggal', 'tinggal'],
  ['ar', 'الوالدين', 'الدين'],
  ['ar', 'وكيل', 'الكيل'],
])('in %s, "%s" and "%s" have different roots', async (language, first, second) => {
  expect(await findRoot(first, language)).not.toBe(await findRoot(second, language));
});

test('every topic name has a word that is not a stop word', () => {
  const names = readTopics().flatMap((topic) => topic.names);
  expect(names.filter(({ words, language }) => words.every((word) => isStopWord(word, language)))).toEqual([]);
});
