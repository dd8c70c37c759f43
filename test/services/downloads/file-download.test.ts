import { downloadFile } from '@/services/downloads/file-download';
import { type LoopbackDownloads, MP3_BODY, RESPONSES, startLoopbackDownloads } from '@/test/support/loopback-downloads';

let loopback: LoopbackDownloads;
beforeEach(async () => (loopback = await startLoopbackDownloads()));
afterEach(() => loopback.close());

function downloadTestFile(options = {}) {
  return downloadFile(loopback.files, {
    url: 'https://host.test/a.mp3',
    path: 'audio/a.mp3',
    format: 'mp3',
    ...options,
  });
}

test('stores a complete file under its final name only', async () => {
  expect(await downloadTestFile()).toEqual({ status: 'complete' });
  expect(loopback.listPaths()).toEqual(['audio/a.mp3']);
  expect(await loopback.files.getSize('audio/a.mp3')).toBe(MP3_BODY.length);
});

test('reports progress up to the declared size', async () => {
  const onProgress = jest.fn();
  await downloadTestFile({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 100_000, totalBytes: 100_000 });
});

test.each([
  ['truncated', 'connectionError'],
  ['notFound', 'httpError'],
  ['loginPage', 'invalidContent'],
  ['empty', 'invalidContent'],
] as const)('a %s response fails with %s and leaves no file', async (responseName, reason) => {
  loopback.defaultResponse = RESPONSES[responseName];
  expect(await downloadTestFile()).toEqual({ status: 'failed', reason });
  expect(loopback.listPaths()).toEqual([]);
});

test('a response that stops sending fails after the stall timeout and leaves no file', async () => {
  loopback.defaultResponse = RESPONSES.stalled;
  expect(await downloadTestFile({ stallTimeoutMs: 200 })).toEqual({ status: 'failed', reason: 'stalled' });
  expect(loopback.listPaths()).toEqual([]);
});

test('a server that never answers fails after the stall timeout', async () => {
  loopback.defaultResponse = () => undefined;
  expect(await downloadTestFile({ stallTimeoutMs: 100 })).toEqual({ status: 'failed', reason: 'stalled' });
});

test('a slow response outlasts the stall timeout while data keeps arriving', async () => {
  loopback.defaultResponse = async (response) => {
    for (let offset = 0; offset < MP3_BODY.length; offset += 4000) {
      response.write(MP3_BODY.subarray(offset, offset + 4000));
      await new Promise((resolve) => setTimeout(resolve, 80));
    }
    response.end();
  };
  expect(await downloadTestFile({ stallTimeoutMs: 1500 })).toEqual({ status: 'complete' });
});

test('cancelling stops the transfer and leaves no file', async () => {
  loopback.defaultResponse = RESPONSES.stalled;
  const controller = new AbortController();
  const result = await downloadTestFile({ signal: controller.signal, onProgress: () => controller.abort() });
  expect(result).toEqual({ status: 'failed', reason: 'cancelled' });
  expect(loopback.listPaths()).toEqual([]);
});

test('a disk that fills up during the transfer leaves no file', async () => {
  loopback.capacityBytes = 70_000;
  expect(await downloadTestFile()).toEqual({ status: 'failed', reason: 'diskFull' });
  expect(loopback.listPaths()).toEqual([]);
});

test('too little free space is refused before any request', async () => {
  loopback.reportedFreeBytes = 110e6;
  expect(await downloadTestFile({ requiredBytes: 100e6 })).toEqual({ status: 'failed', reason: 'diskFull' });
  expect(loopback.requestedNames).toEqual([]);
});

test('a failed download keeps the earlier copy', async () => {
  await downloadTestFile();
  loopback.defaultResponse = RESPONSES.truncated;
  await downloadTestFile();
  expect(await loopback.files.getSize('audio/a.mp3')).toBe(MP3_BODY.length);
});

test('accepts an MP3 file without an ID3 tag', async () => {
  loopback.defaultResponse = (response) => response.end(Buffer.from([0xff, 0xfb, 0x90, 0x64, 0]));
  expect(await downloadTestFile()).toEqual({ status: 'complete' });
});

test('refuses a file of another format', async () => {
  expect(await downloadTestFile({ format: 'zip' })).toEqual({ status: 'failed', reason: 'invalidContent' });
});
