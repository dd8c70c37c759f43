import { createSampleApp } from '@/dev/fakes/guard/sample-apps';
import { filterApps, listInstalledApps } from '@/services/limits/app-list';
import { createTestPhone } from '@/test/support/test-phone';

const APPS = [
  createSampleApp('tiktok', 'TikTok', 'social'),
  createSampleApp('pokemon', 'Pokémon GO', 'game'),
  createSampleApp('quran', 'القرآن', null),
  createSampleApp('ebook', 'éBook', null),
  createSampleApp('bank', 'bank', null),
];

async function listLabels(filter = {}, apps = APPS) {
  const phone = createTestPhone();
  phone.screenGuard.getInstalledApps = async () => apps;
  const assignments = { packageCategories: {}, reviewedAt: Date.parse('2027-01-01') };
  const matches = filterApps(await listInstalledApps(phone), assignments, { query: '', category: 'all', ...filter });
  return matches.map((app) => app.label);
}

test('apps are ordered by name, whatever its case and accents', async () => {
  expect(await listLabels()).toEqual(['bank', 'éBook', 'Pokémon GO', 'TikTok', 'القرآن']);
});

test('a new app comes first', async () => {
  const newApp = { ...createSampleApp('zoo', 'Zoo', null), installedAt: Date.parse('2027-01-02') };

  expect((await listLabels({}, [...APPS, newApp]))[0]).toBe('Zoo');
});

test.each([
  ['tiktok', 'TikTok'],
  [' TIK TOK ', 'TikTok'],
  ['tik-tok', 'TikTok'],
  ['pokemon', 'Pokémon GO'],
  ['قران', 'القرآن'],
])('searching for "%s" finds %s', async (query, expectedLabel) => {
  expect(await listLabels({ query })).toEqual([expectedLabel]);
});

test.each([
  ['games', ['Pokémon GO']],
  [null, ['bank', 'éBook', 'القرآن']],
])('the category filter %s keeps %j', async (category, expectedLabels) => {
  expect(await listLabels({ category })).toEqual(expectedLabels);
});
