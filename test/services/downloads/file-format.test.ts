import { hasFormatSignature } from '@/services/downloads/file-format';

const encodeText = (text) => [...Buffer.from(text, 'latin1')];

test.each([
  ['an ID3 tag', 'mp3', encodeText('ID3\x04')],
  ['a frame header', 'mp3', [0xff, 0xe0, 0x90, 0x64]],
  ['zero padding', 'mp3', [0, 0, 0, 0]],
  ['an Ogg page', 'ogg', encodeText('OggS')],
  ['a ZIP entry', 'zip', encodeText('PK\x03\x04')],
])('%s starts a file of format %s', (_name, format, bytes) => {
  expect(hasFormatSignature(Uint8Array.from(bytes), format)).toBe(true);
});

test.each([
  ['a JPEG header', 'mp3', [0xff, 0xd8, 0xff, 0xe0]],
  ['a big-endian UTF-16 page', 'mp3', [0xfe, 0xff, 0, 0x3c]],
  ['three bytes', 'mp3', encodeText('ID3')],
  ['an MP3 frame header', 'zip', [0xff, 0xfb, 0x90, 0x64]],
])('%s does not start a file of format %s', (_name, format, bytes) => {
  expect(hasFormatSignature(Uint8Array.from(bytes), format)).toBe(false);
});
