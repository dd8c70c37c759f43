import { sumBy } from 'es-toolkit';

import { planQuery } from '@/services/search/query-plan';
import { openTestContentDatabase } from '@/test/support/content-database';

const planEnglishQuery = (query) => planQuery(openTestContentDatabase(), query, 'en');

async function getCoverage(query, term) {
  return (await planEnglishQuery(query)).termClauses.find((clause) => clause.term === term).coverage;
}

async function listExpressions(query) {
  return (await planEnglishQuery(query)).proximityClauses.map(({ expression }) => expression);
}

test('a single word covers the whole query', async () => {
  expect(await getCoverage('locusts', 'en:locust')).toBe(1);
});

test('a rare word covers more than a common one', async () => {
  expect(await getCoverage('locusts earth', 'en:locust')).toBeGreaterThan(0.6);
});

test('a learned translation covers less than the word itself', async () => {
  expect(await getCoverage('locusts', 'id_root:belalang')).toBeLessThan(0.9);
});

test('term clauses are in descending order of coverage', async () => {
  const coverages = (await planEnglishQuery('earth mercy locusts')).termClauses.map(({ coverage }) => coverage);
  expect(coverages).toEqual([...coverages].sort((first, second) => second - first));
});

test('the clauses of many common words match at most 2,500 documents', async () => {
  const { termClauses } = await planEnglishQuery('Lord day earth believe punishment messenger');
  expect(sumBy(termClauses, ({ documentCount }) => documentCount)).toBeLessThanOrEqual(2500);
});

test.each([
  ['locusts', []],
  ['locusts and frogs', ['NEAR("en:locust" "en:frog", 3)', '"en:locust en:and en:frog"']],
  ['locusts qqq frogs', ['NEAR("en:locust" "en:frog", 3)']],
])('"%s" has the proximity clauses %j', async (query, expected) => {
  expect(await listExpressions(query)).toEqual(expected);
});

test('a long query has six word pairs and one phrase', async () => {
  expect(await listExpressions('sun moon star sea ship wind rain fruit cattle')).toHaveLength(7);
});

test.each([
  ['the orphans', false],
  ['orphans qqq', true],
  ['orphak', true],
])('for "%s", hasUnknownWord is %s', async (query, expected) => {
  expect((await planEnglishQuery(query)).hasUnknownWord).toBe(expected);
});
