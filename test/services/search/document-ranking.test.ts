import { rankHadith, rankVerses } from '@/services/search/document-ranking';
import { encodePostingList } from '@/services/search/posting-list';
import { scoreText } from '@/services/search/text-scores';

/** Each clause is `[keywordIndex, coverage, scoresById]`. Returns a plan, and a database that has its matches. */
function createSearch(clauses, { proximityMatches = [], boosts = [] } = {}) {
  const postingRows = clauses.map(([, , scoresById], index) => ({
    term: `term${index}`,
    postings: encodePostingList(Object.entries(scoresById).map(([id, score]) => ({ id: Number(id), score }))),
  }));
  const plan = {
    termClauses: clauses.map(([keywordIndex, coverage], index) => ({ keywordIndex, coverage, term: `term${index}` })),
    proximityClauses: [{ expression: '"a b"', weight: 1 }],
    boostsByVerseId: new Map(boosts),
  };
  return { plan, database: { queryRows: async (sql) => (sql.includes('bm25') ? proximityMatches : postingRows) } };
}

function scoreClauses(clauses, options?) {
  const { database, plan } = createSearch(clauses, options);
  return scoreText(database, 'verse', plan);
}

async function rankIds(clauses, { rank = rankVerses, limit = 10, ...options } = {}) {
  const { database, plan } = createSearch(clauses, options);
  return (await rank(database, plan, limit)).map(({ id }) => id);
}

describe('text scores', () => {
  test.each([
    [4, 2],
    [2, 4],
  ])('of two alternatives that score %i and %i, the weaker adds 15%%', async (firstScore, secondScore) => {
    const { scores } = await scoreClauses([
      [0, 1, { 10: firstScore }],
      [0, 1, { 10: secondScore }],
    ]);
    expect(scores[10]).toBeCloseTo(4.3);
  });

  test('the scores of different keywords add up', async () => {
    expect(
      (
        await scoreClauses([
          [0, 0.5, { 10: 4 }],
          [1, 0.5, { 10: 2 }],
        ])
      ).scores[10],
    ).toBeCloseTo(3);
  });

  test('matching half of the query keeps 60% of the score', async () => {
    expect((await scoreClauses([[0, 0.5, { 10: 2 }]])).scores[10]).toBeCloseTo(0.6);
  });

  test("only a keyword's strongest alternative counts towards the coverage", async () => {
    expect(
      (
        await scoreClauses([
          [0, 0.5, { 10: 1 }],
          [0, 0.25, { 10: 9 }],
        ])
      ).coverages[10],
    ).toBe(0.5);
  });

  test('a proximity match adds its score', async () => {
    const { scores } = await scoreClauses([[0, 1, { 10: 2 }]], { proximityMatches: [{ id: 10, score: 3 }] });
    expect(scores[10]).toBeCloseTo(5);
  });

  test('each matching document is listed once', async () => {
    const proximityMatches = [
      { id: 10, score: 1 },
      { id: 30, score: 1 },
    ];
    const { matchedIds } = await scoreClauses(
      [
        [0, 0.5, { 10: 1 }],
        [1, 0.5, { 10: 1, 20: 1 }],
      ],
      { proximityMatches },
    );
    expect(matchedIds).toEqual([10, 20, 30]);
  });
});

describe.each([rankVerses, rankHadith])('%p', (rank) => {
  test('returns the best documents within the limit, best first', async () => {
    expect(await rankIds([[0, 1, { 10: 1, 20: 3, 30: 4, 40: 2 }]], { rank, limit: 3 })).toEqual([30, 20, 40]);
  });

  test('breaks a tie by id', async () => {
    expect(
      await rankIds(
        [
          [0, 1, { 30: 1 }],
          [0, 1, { 10: 1, 20: 1 }],
        ],
        { rank, limit: 2 },
      ),
    ).toEqual([10, 20]);
  });

  test('drops a document below 30% of the best coverage', async () => {
    const clauses = [
      [0, 0.5, { 10: 1 }],
      [0, 0.15, { 20: 1 }],
      [0, 0.14, { 30: 9 }],
    ];
    expect(await rankIds(clauses, { rank })).toEqual([10, 20]);
  });
});

describe('verses', () => {
  test.each([19, 21])('a match in verse %i raises verse 20', async (neighbourId) => {
    expect((await rankIds([[0, 1, { 10: 2, 20: 2, [neighbourId]: 1 }]]))[0]).toBe(20);
  });

  test('the first and the last verse are ranked', async () => {
    expect(await rankIds([[0, 1, { 1: 1, 6236: 2 }]])).toEqual([6236, 1]);
  });

  test('a verse that only a topic lists is ranked by its boost', async () => {
    const boosts = [[30, { score: 2, coverage: 1 }]];
    expect(await rankIds([[0, 1, { 10: 3, 20: 1 }]], { boosts })).toEqual([10, 30, 20]);
  });

  test("a topic's boost adds to the text score", async () => {
    const boosts = [[20, { score: 2, coverage: 1 }]];
    expect(await rankIds([[0, 1, { 10: 3, 20: 2 }]], { boosts })).toEqual([20, 10]);
  });
});
