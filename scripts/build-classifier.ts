import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CLASSIFIER_PATH } from './classifier/classifier-format';
import { convertModel } from './classifier/convert-model';
import { mergeFirstProjection } from './classifier/merge-convolutions';
import { pruneFirstBlock } from './classifier/prune-channels';
import { loadSourceModel } from './classifier/source-model';
import { splitSecondBlock } from './classifier/split-block';

const CONVERTER_DIRECTORY = 'scripts/classifier';
const BUILD_HASH_PATH = '.cache/classifier.sha256';

/** Hashes the converter, the manifests of its packages and its output, so that a damaged output is also rebuilt. */
function calculateBuildHash(): string {
  const filePaths = [
    ...readdirSync(CONVERTER_DIRECTORY).map((fileName) => path.join(CONVERTER_DIRECTORY, fileName)),
    'node_modules/nsfwjs/package.json',
    'node_modules/onnx-proto/package.json',
    CLASSIFIER_PATH,
  ];
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

function isUpToDate(): boolean {
  if (!existsSync(CLASSIFIER_PATH) || !existsSync(BUILD_HASH_PATH)) return false;
  return readFileSync(BUILD_HASH_PATH, 'utf8') === calculateBuildHash();
}

function writeOutputFile(filePath: string, contents: Uint8Array | string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

async function buildClassifier(): Promise<void> {
  if (isUpToDate()) {
    console.log('classifier.onnx is up to date.');
    return;
  }
  // These rewrites reduce the inference time and leave the probabilities unchanged, apart from rounding.
  const modelBytes = convertModel(splitSecondBlock(mergeFirstProjection(pruneFirstBlock(await loadSourceModel()))));
  writeOutputFile(CLASSIFIER_PATH, modelBytes);
  writeOutputFile(BUILD_HASH_PATH, calculateBuildHash());
  console.log(`Wrote classifier.onnx (${modelBytes.length} bytes).`);
}

void buildClassifier();
