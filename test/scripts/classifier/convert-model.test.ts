import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { BENIGN_TILE_NAMES } from '@/scripts/classifier/benign-tiles';
import { CLASSIFIER_PATH } from '@/scripts/classifier/classifier-format';
import { convertModel } from '@/scripts/classifier/convert-model';

let probabilities: Record<string, { onnx: number[]; nsfwjs: number[] }>;

beforeAll(() => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'test/scripts/classifier/print-probabilities.ts']);
  probabilities = JSON.parse(output.toString().trim().split('\n').at(-1)!);
});

test.each(BENIGN_TILE_NAMES)('the ONNX model gives the probabilities of nsfwjs for "%s"', (name) => {
  const { onnx, nsfwjs } = probabilities[name]!;

  expect(onnx).toEqual(nsfwjs.map((probability) => expect.closeTo(probability, 3)));
});

test('the conversion gives the same bytes on every machine', () => {
  const hash = createHash('sha256').update(readFileSync(CLASSIFIER_PATH)).digest('hex');

  expect(hash).toBe('7bafdd76ca1ddc79245722987f231611fb679b37c32bc015ceae74835577fd05');
});

test('an operator without a conversion is refused by name', () => {
  const model = { nodes: [{ name: 'pool', op: 'MaxPool' }], weights: new Map() };

  expect(() => convertModel(model)).toThrow('Node "pool" has unsupported operator "MaxPool".');
});
