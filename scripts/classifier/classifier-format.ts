import path from 'node:path';

export const CLASSIFIER_PATH = path.resolve('modules/screen-guard/android/src/main/assets/classifier.onnx');

/** The edge length, in pixels, of the square RGB image that the model takes. */
export const TILE_SIZE = 224;
export const CHANNEL_COUNT = 3;

export const INPUT_NAME = 'pixels';
export const OUTPUT_NAME = 'probabilities';

/** The classes in output order. The model carries them in its `class_names` metadata entry. */
export const CLASS_NAMES = ['Drawing', 'Hentai', 'Neutral', 'Porn', 'Sexy'];
