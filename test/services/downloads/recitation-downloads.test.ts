import { deleteAllAudio } from '@/services/audio/audio-reset';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { getStoredRecitation, listStoredRecitations } from '@/services/downloads/stored-recitations';
import {
  type LoopbackDownloads,
  RESPONSES,
  startLoopbackDownloads,
  waitUntil,
} from '@/test/support/loopback-downloads';
import { createTestPhone } from '@/test/support/test-phone';

const IKHLAS = { reciterId: 'alafasy', surah: 112 } as const;
const FALAQ = { reciterId: 'alafasy', surah: 113 } as const;

let loopback: LoopbackDownloads;
let phone;
let downloads;
beforeEach(async () => {
  loopback = await startLoopbackDownloads();
  phone = { ...createTestPhone(), files: loopback.files };
  downloads = getRecitationDownloads(phone);
});
afterEach(() => loopback.close());

const getProgress = async (recitation) => (await getStoredRecitation(phone.files, recitation)).progress;
const getJob = () => downloads.jobs.getValue()['alafasy/112'];

test('downloads the basmala and every verse of a surah', async () => {
  await downloads.startDownload(IKHLAS);
  expect(loopback.requestedNames.sort()).toEqual([
    '001001.mp3',
    '112001.mp3',
    '112002.mp3',
    '112003.mp3',
    '112004.mp3',
  ]);
});

test('lists a downloaded surah with its size', async () => {
  await downloads.startDownload(IKHLAS);
  expect(await listStoredRecitations(phone.files)).toEqual([{ ...IKHLAS, progress: 1, sizeBytes: 500_000 }]);
});

test('reports the progress of each file, then ends the job', async () => {
  const states = [];
  downloads.jobs.subscribe(() => states.push(getJob()?.progress?.toFixed(1) ?? getJob()?.status));
  await downloads.startDownload(IKHLAS);
  expect(states).toEqual(['queued', '0.0', '0.2', '0.4', '0.6', '0.8', '1.0', undefined]);
});

test('a surah downloaded for one reciter is not downloaded for another', async () => {
  await downloads.startDownload(IKHLAS);
  expect(await getProgress({ ...IKHLAS, reciterId: 'husary' })).toBe(0);
});

describe('field case: a response declares 100,000 bytes and closes at 40,000', () => {
  beforeEach(async () => {
    loopback.responseByName['112004.mp3'] = RESPONSES.truncated;
    await downloads.startDownload(IKHLAS);
  });

  test('leaves no final file', () => {
    expect(loopback.listPaths().filter((path) => path.includes('112004'))).toEqual([]);
  });

  test('does not mark the surah as downloaded', async () => {
    expect(await getProgress(IKHLAS)).toBe(0.8);
    expect(getJob()).toEqual({ status: 'failed', reason: 'connectionError' });
  });

  test('a retry continues with the missing file', async () => {
    Object.assign(loopback, { responseByName: {}, requestedNames: [] });
    await downloads.startDownload(IKHLAS);
    expect(loopback.requestedNames).toEqual(['112004.mp3']);
    expect(await getProgress(IKHLAS)).toBe(1);
  });

  test('losing the connection keeps the failure', () => {
    phone.network.setOnline(false);
    expect(getJob()).toMatchObject({ status: 'failed' });
  });

  test('a new connection clears the failure', () => {
    phone.network.setOnline(false);
    phone.network.setOnline(true);
    expect(getJob()).toBeUndefined();
  });
});

test('stops requesting files after an error page', async () => {
  loopback.defaultResponse = RESPONSES.loginPage;
  await downloads.startDownload({ ...IKHLAS, surah: 2 });
  expect(loopback.requestedNames).toHaveLength(3);
  expect(loopback.listPaths()).toEqual([]);
});

test('a full disk fails the job and leaves no partial file', async () => {
  loopback.capacityBytes = 350_000;
  await downloads.startDownload(IKHLAS);
  expect(getJob()).toEqual({ status: 'failed', reason: 'diskFull' });
  expect(loopback.listPaths().filter((path) => path.endsWith('.part'))).toEqual([]);
});

test('fails without a request while offline', async () => {
  phone.network.setOnline(false);
  await downloads.startDownload(IKHLAS);
  expect(getJob()).toEqual({ status: 'failed', reason: 'connectionError' });
  expect(loopback.requestedNames).toEqual([]);
});

test('a complete surah is no failure while offline', async () => {
  await downloads.startDownload(IKHLAS);
  phone.network.setOnline(false);
  await downloads.startDownload(IKHLAS);
  expect(getJob()).toBeUndefined();
});

test('a file system error fails the job as a full disk', async () => {
  phone.files.moveFile = () => Promise.reject(new Error('ENOSPC'));
  await downloads.startDownload(IKHLAS);
  expect(getJob()).toEqual({ status: 'failed', reason: 'diskFull' });
});

test('a new connection keeps the failure of a full disk', async () => {
  loopback.reportedFreeBytes = 0;
  await downloads.startDownload(IKHLAS);
  phone.network.setOnline(false);
  phone.network.setOnline(true);
  expect(getJob()).toEqual({ status: 'failed', reason: 'diskFull' });
});

test('a job that is cancelled before its first request does not reappear', async () => {
  const { listNames } = phone.files;
  phone.files.listNames = (path) => {
    void downloads.cancelDownload(IKHLAS);
    return listNames(path);
  };
  await downloads.startDownload(IKHLAS);
  expect(getJob()).toBeUndefined();
});

test('starting a download twice requests each file once', async () => {
  await Promise.all([downloads.startDownload(IKHLAS), downloads.startDownload(IKHLAS)]);
  expect(loopback.requestedNames).toHaveLength(5);
});

describe('while a file stalls', () => {
  beforeEach(async () => {
    loopback.responseByName['112004.mp3'] = RESPONSES.stalled;
    void downloads.startDownload(IKHLAS);
    await waitUntil(() => getJob().progress === 0.8 && loopback.requestedNames.includes('112004.mp3'));
  });

  afterEach(() => downloads.deleteAllDownloads());

  test('starting the download again keeps its progress', () => {
    void downloads.startDownload(IKHLAS);
    expect(getJob()).toEqual({ status: 'downloading', progress: 0.8 });
  });

  test('cancelling keeps the complete files and reports no failure', async () => {
    await downloads.cancelDownload(IKHLAS);
    expect(loopback.listPaths()).toHaveLength(4);
    expect(getJob()).toBeUndefined();
  });

  test('a download started again right after cancelling completes', async () => {
    loopback.responseByName = {};
    await Promise.all([downloads.cancelDownload(IKHLAS), downloads.startDownload(IKHLAS)]);
    expect(await getProgress(IKHLAS)).toBe(1);
  });

  test('a cancelled queued surah is never requested', async () => {
    const queuedJob = downloads.startDownload(FALAQ);
    await downloads.cancelDownload(FALAQ);
    await downloads.cancelDownload(IKHLAS);
    await queuedJob;
    expect(loopback.requestedNames.filter((name) => name.startsWith('113'))).toEqual([]);
  });

  test('deleting all audio also ends the running and the queued job', async () => {
    void downloads.startDownload(FALAQ);
    await deleteAllAudio(phone);
    expect(loopback.listPaths()).toEqual([]);
    expect(downloads.jobs.getValue()).toEqual({});
  });
});

test('deleting a surah needs no earlier job', async () => {
  await expect(downloads.deleteDownload(IKHLAS)).resolves.toBeUndefined();
});

test('deleting a surah leaves the others complete', async () => {
  await Promise.all([downloads.startDownload(IKHLAS), downloads.startDownload(FALAQ)]);
  await downloads.deleteDownload(IKHLAS);
  expect(await listStoredRecitations(phone.files)).toEqual([{ ...FALAQ, progress: 1, sizeBytes: 600_000 }]);
});
