import * as v from 'valibot';

import { createFakeKeyValueStore, createMemoryStorage } from '@/dev/fakes/key-value-store';
import { unreportedDamageRecord } from '@/services/storage/damage-records';
import { migrateEntries, NewerSchemaError } from '@/services/storage/migrations';
import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import { createRepository } from '@/services/storage/repository';

const counterRecord = defineRecord('counter', v.pipe(v.number(), v.integer()), 0);
const dayFamily = defineRecordFamily('day', v.number(), 0);

function createFixture() {
  const store = createFakeKeyValueStore(createMemoryStorage());
  return { store, repository: createRepository(store) };
}

test('an absent record reads as its default', async () => {
  expect(await createFixture().repository.read(counterRecord)).toBe(0);
});

test('concurrent updates are all applied', async () => {
  const { repository } = createFixture();
  await Promise.all(Array.from({ length: 200 }, () => repository.update(counterRecord, (count) => count + 1)));
  expect(await repository.read(counterRecord)).toBe(200);
});

test('an update that returns an invalid value is refused', async () => {
  const { repository } = createFixture();
  await expect(repository.update(counterRecord, () => 1.5)).rejects.toThrow('integer');
});

test('an update that JSON cannot represent is refused', async () => {
  await expect(createFixture().repository.update(dayFamily.getRecord('1'), () => Infinity)).rejects.toThrow(
    'received null',
  );
});

test('an unchanged text is validated once', async () => {
  const { repository } = createFixture();
  const isValid = jest.fn(() => true);
  const record = defineRecord('counter', v.pipe(v.number(), v.check(isValid)), 0);
  await repository.update(record, () => 1);
  await repository.read(record);
  expect(isValid).toHaveBeenCalledTimes(1);
});

test('a value that is damaged after a valid read is noticed', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, () => 1);
  await store.setEntries([['counter', '1.5']]);
  expect(await repository.read(counterRecord)).toBe(0);
});

test('a failed write keeps the previous value', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, () => 1);
  store.isWriteFailing = true;
  await expect(repository.update(counterRecord, () => 2)).rejects.toThrow('full');
  expect(await repository.read(counterRecord)).toBe(1);
});

test.each(['{"truncated', '"7"'])('the damaged value %s is preserved under a backup key', async (text) => {
  const { repository, store } = createFixture();
  await store.setEntries([['counter', text]]);
  await repository.update(counterRecord, (count) => count + 1);
  expect(await repository.readBackups()).toEqual({ 'backup/1/counter': text });
});

test('a damaged value is reported once', async () => {
  const { repository, store } = createFixture();
  const listener = jest.fn();
  repository.subscribe(listener);
  await store.setEntries([['counter', '{']]);
  await repository.read(counterRecord);
  await repository.read(counterRecord);
  expect(listener.mock.calls).toEqual([[{ type: 'damaged', key: 'counter', backupKey: 'backup/1/counter' }]]);
});

test('a value with an unknown field is not damaged', async () => {
  const { repository, store } = createFixture();
  await store.setEntries([['point', '{"x":1,"y":2}']]);
  expect(await repository.read(defineRecord('point', v.object({ x: v.number() }), { x: 0 }))).toEqual({ x: 1, y: 2 });
});

test('a second damaged value does not overwrite the backup of the first', async () => {
  const { repository, store } = createFixture();
  for (const text of ['{', '[']) {
    await store.setEntries([['counter', text]]);
    await repository.read(counterRecord);
  }
  expect(await repository.readBackups()).toEqual({ 'backup/1/counter': '{', 'backup/2/counter': '[' });
});

test('a new store has no damage to report', async () => {
  expect(await createFixture().repository.read(unreportedDamageRecord)).toBe(false);
});

test('readAll moves a value that is not JSON to a backup key', async () => {
  const { repository, store } = createFixture();
  await store.setEntries([['counter', '{']]);
  await repository.readAll();
  expect(await repository.readBackups()).toEqual({ 'backup/1/counter': '{' });
});

test('a damaged value leaves only the flag for its notice among the records', async () => {
  const { repository, store } = createFixture();
  await store.setEntries([['counter', '{']]);
  await repository.read(counterRecord);
  expect(await repository.readAll()).toEqual({ 'unreported-damage': true });
});

test('an update that returns the same value writes nothing', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, (count) => count);
  expect(store.writtenKeys).not.toContain('counter');
});

test.each([
  [
    'update',
    (repository) => repository.update(dayFamily.getRecord('1'), () => 1),
    { type: 'changed', name: 'day', key: 'day/1' },
  ],
  [
    'remove',
    (repository) => repository.remove(dayFamily.getRecord('1')),
    { type: 'changed', name: 'day', key: 'day/1' },
  ],
  ['replaceAll', (repository) => repository.replaceAll({}), { type: 'replaced' }],
  ['clear', (repository) => repository.clear(), { type: 'replaced' }],
])('%s notifies the subscribers', async (_name, runOperation, expectedEvent) => {
  const { repository } = createFixture();
  const listener = jest.fn();
  repository.subscribe(listener);
  await runOperation(repository);
  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test('replaceAll leaves only the new records, the kept records and the backups', async () => {
  const { repository, store } = createFixture();
  await store.setEntries(['counter', 'day/1', 'backup/1/counter'].map((key) => [key, '1']));
  await repository.replaceAll({ 'day/2': 2 }, [counterRecord]);
  expect([...(await store.listKeys())].sort()).toEqual(['backup/1/counter', 'counter', 'day/2', 'schemaVersion']);
});

test('clear keeps the format version, which later writes rely on', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, () => 1);
  await repository.clear();
  expect(await store.listKeys()).toEqual(['schemaVersion']);
});

test('a validation error names the record and the field', async () => {
  const pointRecord = defineRecord('point', v.object({ x: v.number() }), { x: 0 });
  await expect(createFixture().repository.update(pointRecord, () => ({ x: '1' }))).rejects.toThrow(
    'Record point is invalid at x',
  );
});

test('the version is read once', async () => {
  const { repository, store } = createFixture();
  await repository.read(counterRecord);
  await repository.read(counterRecord);
  expect(store.readKeys).toEqual(['schemaVersion', 'counter', 'counter']);
});

test('a migration that was already applied is skipped', () => {
  const migrations = [({ counter }) => ({ counter: counter + 1 }), ({ counter }) => ({ counter: counter * 10 })];
  expect(migrateEntries({ counter: 5 }, 2, migrations)).toEqual({ counter: 50 });
});

test('a family lists its ids in order', async () => {
  const { repository } = createFixture();
  await repository.update(dayFamily.getRecord('2027-01-02'), () => 1);
  await repository.update(dayFamily.getRecord('2027-01-01'), () => 1);
  expect(await repository.listIds(dayFamily)).toEqual(['2027-01-01', '2027-01-02']);
});

test('replaceAll is complete even when the process dies after its first write', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, () => 5);
  store.removeKeys = () => Promise.reject(new Error('process killed'));
  await expect(repository.replaceAll({ 'day/1': 3 })).rejects.toThrow('process killed');
  expect(await createRepository(store).readAll()).toEqual({ 'day/1': 3 });
});

test('migrations run once, in order', async () => {
  const { repository, store } = createFixture();
  await repository.update(counterRecord, () => 5);
  const migrations = [({ counter }) => ({ counter: counter + 1 }), ({ counter }) => ({ counter: counter * 10 })];
  await createRepository(store, migrations).read(counterRecord);
  expect(await createRepository(store, migrations).read(counterRecord)).toBe(60);
});

test('data from a newer version is refused', async () => {
  const { repository, store } = createFixture();
  await store.setEntries([['schemaVersion', '99']]);
  await expect(repository.read(counterRecord)).rejects.toThrow(NewerSchemaError);
});
