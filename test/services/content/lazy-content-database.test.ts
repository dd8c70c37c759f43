import { createLazyContentDatabase } from '@/services/content/lazy-content-database';
import { openTestContentDatabase } from '@/test/support/content-database';

test('concurrent first queries open the database once', async () => {
  const openDatabase = jest.fn().mockResolvedValue(openTestContentDatabase());
  const database = createLazyContentDatabase(openDatabase);
  await Promise.all([database.queryRows('SELECT 1'), database.queryRows('SELECT 2')]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('the query after a failed open tries again', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockResolvedValue(openTestContentDatabase());
  const database = createLazyContentDatabase(openDatabase);
  await expect(database.queryRows('SELECT 1')).rejects.toThrow('ENOSPC');
  expect(await database.queryRows('SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
});
