import { partition, range } from 'es-toolkit';

import { getRequired, type SourceModel } from './source-model';
import { INPUT_CHANNEL_AXIS, OUTPUT_CHANNEL_AXIS, selectIndices, type Weight } from './weights';

/** ONNX Runtime's vectorized convolutions need a multiple of this many channels. */
const CHANNEL_ALIGNMENT = 8;

function isZero({ elements, min, scale }: Weight): boolean {
  return elements.every((element) => element === Math.round(-min / scale));
}

/**
 * Removes the channels of the first block (convolution, depthwise convolution, projection) that the projection multiplies
 * by zero. They are half of the block, which runs at the highest resolution, and they cannot affect the output.
 */
export function pruneFirstBlock({ nodes, weights }: SourceModel): SourceModel {
  const [convolution, depthwise, projection] = nodes.filter((node) => node.op.includes('Conv'));
  const projectionKernel = getRequired(weights, projection?.input?.[1]);
  const [unusedChannels, usedChannels] = partition(
    range(Number(projectionKernel.shape[INPUT_CHANNEL_AXIS])),
    (channel) => isZero(selectIndices(projectionKernel, INPUT_CHANNEL_AXIS, [channel])),
  );
  const paddingChannels = unusedChannels.slice(0, unusedChannels.length % CHANNEL_ALIGNMENT);
  const keptChannels = [...usedChannels, ...paddingChannels];

  const prunedWeights = new Map(weights);
  const pruneWeight = (name: string | undefined, axis: number): void =>
    void prunedWeights.set(String(name), selectIndices(getRequired(weights, name), axis, keptChannels));
  // The inputs of a fused convolution are its image, kernel and bias.
  pruneWeight(convolution?.input?.[1], OUTPUT_CHANNEL_AXIS);
  pruneWeight(convolution?.input?.[2], 0);
  pruneWeight(depthwise?.input?.[1], INPUT_CHANNEL_AXIS);
  pruneWeight(depthwise?.input?.[2], 0);
  pruneWeight(projection?.input?.[1], INPUT_CHANNEL_AXIS);
  return { nodes, weights: prunedWeights };
}
