import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { CHANNEL_COUNT, CLASS_NAMES, CLASSIFIER_PATH, INPUT_NAME, OUTPUT_NAME, TILE_SIZE } from './classifier-format';

/** Returns the probabilities of one RGB tile, in the order of CLASS_NAMES. */
export type ClassifyTile = (rgbPixels: Uint8Array) => Promise<number[]>;

/** Loads the converted model into ONNX Runtime, on one thread. */
export async function loadOnnxClassifier(): Promise<ClassifyTile> {
  const session = await InferenceSession.create(CLASSIFIER_PATH, { intraOpNumThreads: 1, interOpNumThreads: 1 });
  return async (rgbPixels) => {
    const input = new Tensor('uint8', rgbPixels, [1, TILE_SIZE, TILE_SIZE, CHANNEL_COUNT]);
    const outputs = await session.run({ [INPUT_NAME]: input });
    return Array.from(outputs[OUTPUT_NAME]?.data as Float32Array);
  };
}

/** Loads the source model into nsfwjs on the WebAssembly backend, which uses one thread in Node. */
export async function loadNsfwjsClassifier(): Promise<ClassifyTile> {
  if (!(await tf.setBackend('wasm'))) throw new Error('The TensorFlow.js backend "wasm" failed to initialize.');
  // A dynamic import selects the ES module build; see loadSourceModel.
  const { load } = await import('nsfwjs');
  const model = await load('MobileNetV2Mid');
  return async (rgbPixels) => {
    const image = tf.tensor3d(rgbPixels, [TILE_SIZE, TILE_SIZE, CHANNEL_COUNT], 'int32');
    const predictions = await model.classify(image);
    image.dispose();
    return predictions
      .toSorted((first, second) => CLASS_NAMES.indexOf(first.className) - CLASS_NAMES.indexOf(second.className))
      .map((prediction) => prediction.probability);
  };
}
