import { chunk, range } from 'es-toolkit';

import { getRequired, type SourceModel, type SourceNode } from './source-model';
import { INPUT_CHANNEL_AXIS, OUTPUT_CHANNEL_AXIS, selectIndices } from './weights';

const CHANNELS_PER_GROUP = 48;

/**
 * Computes the second block (expansion, depthwise convolution, projection) as a sum over groups of its channels. Its
 * expansion is the model's largest tensor, 7.2 MB; a group's 2.4 MB is more likely to stay in the processor's cache.
 */
export function splitSecondBlock({ nodes, weights }: SourceModel): SourceModel {
  const depthwise = nodes.filter((node) => node.op === 'FusedDepthwiseConv2dNative')[1];
  const expansion = nodes.find((node) => node.name === depthwise?.input?.[0]);
  const projection = nodes.find((node) => node.input?.[0] === depthwise?.name);
  if (!expansion || !depthwise || !projection) throw new Error('The source graph has no second depthwise block.');

  const splitWeights = new Map(weights);
  const blockNodes: SourceNode[] = [];
  const addNode = (node: Omit<SourceNode, 'name'>): string => {
    const name = `split_${blockNodes.length}`;
    blockNodes.push({ ...node, name });
    return name;
  };
  const addSlice = (sourceName: string | undefined, axis: number, channels: number[]): string => {
    const name = addNode({ op: 'Const' });
    splitWeights.set(name, selectIndices(getRequired(weights, sourceName), axis, channels));
    return name;
  };
  const addSlicedConvolution = (node: SourceNode, imageName: string, axis: number, channels: number[]): string =>
    addNode({
      ...node,
      input: [imageName, addSlice(node.input?.[1], axis, channels), addSlice(node.input?.[2], 0, channels)],
    });

  const channelCount = Number(getRequired(weights, depthwise.input?.[1]).shape[INPUT_CHANNEL_AXIS]);
  const groupOutputs = chunk(range(channelCount), CHANNELS_PER_GROUP).map((channels, groupIndex) => {
    const expanded = addSlicedConvolution(expansion, String(expansion.input?.[0]), OUTPUT_CHANNEL_AXIS, channels);
    const filtered = addSlicedConvolution(depthwise, expanded, INPUT_CHANNEL_AXIS, channels);
    const kernel = addSlice(projection.input?.[1], INPUT_CHANNEL_AXIS, channels);
    // The sum must contain the projection's bias once.
    const bias = groupIndex === 0 ? [String(projection.input?.[2])] : [];
    return addNode({ ...projection, input: [filtered, kernel, ...bias] });
  });
  const sum = groupOutputs.reduce((partialSum, output) => addNode({ op: 'AddV2', input: [output, partialSum] }));
  blockNodes.push({ name: projection.name, op: 'Identity', input: [sum] });

  const remainingNodes = nodes.filter((node) => node !== expansion && node !== depthwise);
  return {
    nodes: remainingNodes.flatMap((node) => (node === projection ? blockNodes : [node])),
    weights: splitWeights,
  };
}
