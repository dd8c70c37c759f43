import type { FakePhone } from '@/dev/fakes/fake-phone';

const WORD_DURATION_MS = 1200;
const VERSE_DURATION_MS = 4000;
const ADHAN_DURATION_MS = 15_000;
const TRANSFER_LATENCY_MS = 250;
const TRANSFER_BYTES_PER_MS = 20_000;

function getDurationMs(uri: string): number {
  if (uri.includes('/word-audio/')) return WORD_DURATION_MS;
  return /\d{6}\.mp3$/.test(uri) ? VERSE_DURATION_MS : ADHAN_DURATION_MS;
}

function openPicker(mimeType = ''): Promise<{ name: string; text: string } | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeType.replace('*/*', '') });
  return new Promise((resolve, reject) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (file) file.text().then((text) => resolve({ name: file.name, text }), reject);
      else resolve(null);
    };
    input.click();
  });
}

function saveAsDownload(name: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Makes fake recordings and downloads take time, and maps the file picker and the share sheet to the browser's. */
export function connectBrowserMedia({ audio, files }: FakePhone): void {
  audio.getDurationMs = getDurationMs;
  files.getTransferDurationMs = (sizeBytes) => TRANSFER_LATENCY_MS + sizeBytes / TRANSFER_BYTES_PER_MS;
  files.openPicker = openPicker;
  files.onShare = saveAsDownload;
}
