import { findHadithByNumber, formatSharedHadith, getDailyHadith, listHadith } from '@/services/hadith/hadith-content';
import { openTestContentDatabase } from '@/test/support/content-database';
import { listDates } from '@/utils/local-date';

const database = openTestContentDatabase();

test('a list has the start of each translation in the chosen language', async () => {
  const [, summary] = await listHadith(database, 'arbain', 'id');
  expect(summary.excerpt).toBe((await findHadithByNumber(database, 'arbain', 2)).trans_id.slice(0, 400));
});

test('a number that the collection lacks has no hadith', async () => {
  expect(await findHadithByNumber(database, 'arbain', 97)).toBeNull();
});

test('the shared text has the Arabic, the translation and the citation in one language', async () => {
  const hadith = await findHadithByNumber(database, 'riyad', 993);
  expect(formatSharedHadith(hadith, 'id').split('\n\n')).toEqual([
    hadith.text_ar,
    hadith.trans_id,
    expect.stringMatching(/^Dari Utsman bin Affan\. HR\. Bukhari\. Riyadus Salihin, no\. 993\.\nTerjemahan/),
  ]);
});

test('the hadith of the day does not repeat within 60 days', async () => {
  const hadiths = await Promise.all(listDates('2027-01-15', 60).map((date) => getDailyHadith(database, date)));
  expect(new Set(hadiths.map((hadith) => hadith.number)).size).toBe(60);
});
