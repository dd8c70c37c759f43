import { deleteSpeechModel, getSpeechModel } from '@/services/memorization/speech-model';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

function waitUntilStatus(model, expectedStatus) {
  return new Promise((resolve) => model.state.subscribe(({ status }) => status === expectedStatus && resolve()));
}

test('requests nothing until asked to install', async () => {
  const phone = createTestPhone();
  await waitUntilStatus(getSpeechModel(phone), 'absent');

  expect(phone.files.requestedUrls).toEqual([]);
});

test('keeps only the unpacked model, across a restart', async () => {
  const phone = createTestPhone();
  await getSpeechModel(phone).install();
  await waitUntilStatus(getSpeechModel(restartPhone(phone)), 'installed');

  expect(phone.files.listPaths()).toEqual(['speech/model/am/final.mdl']);
});

test('downloads once when asked twice', async () => {
  const phone = createTestPhone();
  await Promise.all([getSpeechModel(phone).install(), getSpeechModel(phone).install()]);

  expect(phone.files.requestedUrls).toEqual([phone.speech.modelArchive.url]);
});

test.each([
  ['offline', (phone) => phone.network.setOnline(false)],
  ['httpError', (phone) => phone.files.transferFault.setValue('httpError')],
  ['diskFull', (phone) => phone.files.transferFault.setValue('diskFull')],
  ['invalidContent', (phone) => (phone.speech.installOutcome = 'invalidContent')],
  ['storageError', (phone) => (phone.speech.installModel = () => Promise.reject(new Error('EIO')))],
])('fails with %s and leaves no file', async (reason, injectFault) => {
  const phone = createTestPhone();
  injectFault(phone);
  await getSpeechModel(phone).install();

  expect(getSpeechModel(phone).state.getValue()).toEqual({ status: 'failed', reason });
  expect(phone.files.listPaths()).toEqual([]);
});

describe('a running download', () => {
  let phone;
  let model;
  let installation;
  beforeEach(async () => {
    phone = createTestPhone();
    model = getSpeechModel(phone);
    phone.files.transferFault.setValue('stall');
    installation = model.install();
    await waitUntilStatus(model, 'downloading');
  });
  afterEach(() => model.remove());

  test('keeps the screen awake', () => {
    expect(phone.system.wakeLockCount).toBe(1);
  });

  test('ends when the model is deleted', async () => {
    await deleteSpeechModel(phone);

    expect(model.state.getValue()).toEqual({ status: 'absent' });
  });

  test('releases the screen when it ends', async () => {
    await deleteSpeechModel(phone);

    expect(phone.system.wakeLockCount).toBe(0);
  });

  test('is no failure when cancelled', async () => {
    model.cancelDownload();
    await installation;

    expect(model.state.getValue()).toEqual({ status: 'absent' });
  });

  test('can be started again after it was cancelled', async () => {
    model.cancelDownload();
    phone.files.transferFault.setValue('none');
    await model.install();

    expect(model.state.getValue().status).toBe('installed');
  });
});

test('refuses to start without space for the archive and the unpacked model', async () => {
  const phone = createTestPhone();
  phone.files.getFreeBytes = async () => 400e6;
  await getSpeechModel(phone).install();

  expect(getSpeechModel(phone).state.getValue()).toEqual({ status: 'failed', reason: 'diskFull' });
});

test('removes the files of an installation that the process did not finish', async () => {
  const phone = createTestPhone();
  await phone.files.writeText('speech/model.staging/am/final.mdl', 'partial');
  await waitUntilStatus(getSpeechModel(phone), 'absent');

  expect(phone.files.listPaths()).toEqual([]);
});

describe('an installation', () => {
  const states = [];
  beforeAll(async () => {
    const model = getSpeechModel(createTestPhone());
    states.push(model.state.getValue());
    model.state.subscribe((state) => states.push(state));
    await model.install();
  });

  test('passes through each status in order', () => {
    const statuses = new Set(states.map((state) => state.status));

    expect([...statuses]).toEqual(['checking', 'absent', 'downloading', 'unpacking', 'installed']);
  });

  test('reports the received bytes', () => {
    expect(states.findLast((state) => state.status === 'downloading').receivedBytes).toBeGreaterThan(0);
  });
});
