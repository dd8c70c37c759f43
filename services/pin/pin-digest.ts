import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { SystemServices } from '@/types/system';

import type { StoredPin } from './pin-storage';

const SALT_BYTE_COUNT = 16;

/**
 * Low, because Hermes interprets the hash while the user waits. No count protects a million possible PINs from an
 * offline search: the Keystore and the lockout do that.
 */
const ITERATION_COUNT = 1000;

function calculateHash(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount }));
}

export function createPinDigest(system: SystemServices, pin: string): StoredPin['digest'] {
  const salt = bytesToHex(system.getRandomBytes(SALT_BYTE_COUNT));
  return { salt, iterationCount: ITERATION_COUNT, hash: calculateHash(pin, salt, ITERATION_COUNT) };
}

export function matchesDigest(pin: string, { salt, iterationCount, hash }: StoredPin['digest']): boolean {
  return calculateHash(pin, salt, iterationCount) === hash;
}
