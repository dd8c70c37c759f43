import { BENIGN_TILE_NAMES, renderBenignTile } from '@/scripts/classifier/benign-tiles';
import { loadNsfwjsClassifier, loadOnnxClassifier } from '@/scripts/classifier/tile-classifiers';

/** Prints both runtimes' probabilities per tile as one JSON line. ONNX Runtime rejects the typed arrays of Jest's context. */
async function printProbabilities() {
  const classifyWithOnnx = await loadOnnxClassifier();
  const classifyWithNsfwjs = await loadNsfwjsClassifier();
  const probabilities: Record<string, unknown> = {};
  for (const name of BENIGN_TILE_NAMES) {
    const tile = await renderBenignTile(name);
    probabilities[name] = { onnx: await classifyWithOnnx(tile), nsfwjs: await classifyWithNsfwjs(tile) };
  }
  console.log(JSON.stringify(probabilities));
}

void printProbabilities();
