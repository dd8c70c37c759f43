import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { POLICY_BY_SENSITIVITY } from '@/services/protection/protection-policy';

import { runKotlinMeasurement } from './benchmarks/kotlin-measurements';

/** A 1080 x 2400 screen at the scanner's working size. */
const FRAME_SIZE = { width: 672, height: 1493 };
const POLICIES = Object.entries(POLICY_BY_SENSITIVITY);

/** Shows each image at full width on a white screen, and returns its score under each of POLICIES. */
async function scoreImages(imagePaths: string[]): Promise<{ index: number; scores: number[] }[]> {
  const frameDirectory = mkdtempSync(path.join(tmpdir(), 'jeda-frames-'));
  try {
    const classLists = POLICIES.map(([, policy]) => policy.blockedClasses.join());
    writeFileSync(path.join(frameDirectory, 'classes'), classLists.join('\n'));
    for (const [index, imagePath] of imagePaths.entries()) {
      const frame = sharp(imagePath)
        .resize({ ...FRAME_SIZE, fit: 'contain', background: 'white' })
        .flatten({ background: 'white' })
        .toColourspace('srgb');
      const rgbaBytes = await frame.ensureAlpha().raw().toBuffer();
      writeFileSync(path.join(frameDirectory, `${index}-${FRAME_SIZE.width}-${FRAME_SIZE.height}`), rgbaBytes);
    }
    return runKotlinMeasurement('ScannerMeasurements#measureScores', frameDirectory);
  } finally {
    rmSync(frameDirectory, { recursive: true });
  }
}

/** Prints how many of the benign images under `imageDirectory` the scanner blocks after a complete rotation. */
async function measureFalseBlocks(imageDirectory: string | undefined): Promise<void> {
  if (!imageDirectory) throw new Error('Usage: tsx scripts/measure-false-blocks.ts IMAGE_DIRECTORY');
  const imageNames = readdirSync(imageDirectory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.(png|jpe?g|webp)$/i.test(name),
  );
  const rows = await scoreImages(imageNames.map((name) => path.join(imageDirectory, name)));
  for (const [policyIndex, [sensitivity, { threshold }]] of POLICIES.entries()) {
    const blockedNames = rows
      .filter(({ scores }) => Number(scores[policyIndex]) >= threshold)
      .map(({ index }) => imageNames[index]);
    console.log(`${sensitivity}: ${blockedNames.length} of ${rows.length} blocked`, blockedNames.join(' '));
  }
}

void measureFalseBlocks(process.argv[2]);
