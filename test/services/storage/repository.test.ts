import { number } from 'yup';

import { createFakeKeyValueStore, createMemoryStorage } from '@/dev/fakes/key-value-store';
import { NewerSchemaError } from '@/services/storage/migrations';
import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import { createRepository } from '@/services/storage/repository';

const counterRecord = defineRecord('counter', number().integer().required(), 0);
const dayFamily = defineRecordFamily('day', number().required(), 0);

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
