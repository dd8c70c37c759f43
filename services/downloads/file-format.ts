export type FileFormat = 'mp3' | 'ogg' | 'zip';

export const SIGNATURE_BYTE_COUNT = 4;

const TEXT_SIGNATURES: Record<FileFormat, string> = { mp3: 'ID3', ogg: 'OggS', zip: 'PK\x03\x04' };

/** An MP3 file without an ID3 tag starts with the eleven set bits of a frame header, or with zero padding. */
function isUntaggedMp3(firstBytes: Uint8Array): boolean {
  const hasFrameSync = firstBytes[0] === 0xff && (firstBytes[1] ?? 0) >= 0xe0;
  return hasFrameSync || firstBytes.every((byte) => byte === 0);
}

/** Tells a file of `format` from an error page that a proxy or a Wi-Fi portal served with status 200. */
export function hasFormatSignature(firstBytes: Uint8Array, format: FileFormat): boolean {
  if (firstBytes.length < SIGNATURE_BYTE_COUNT) return false;
  if (String.fromCharCode(...firstBytes).startsWith(TEXT_SIGNATURES[format])) return true;
  return format === 'mp3' && isUntaggedMp3(firstBytes);
}
