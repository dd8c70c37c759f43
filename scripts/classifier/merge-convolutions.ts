import { chunk, range, sumBy } from 'es-toolkit';

import { getRequired, type SourceModel } from './source-model';
import { createFloatWeight, listValues, OUTPUT_CHANNEL_AXIS } from './weights';

/**
 * Replaces the first block's projection and the second block's expansion with their product. Both are 1 x 1 convolutions,
 * and neither an activation nor a residual connection lies between them.
 */
export function mergeFirstProjection({ nodes, weights }: SourceModel): SourceModel {
  const [, , projection, expansion] = nodes.filter((node) => node.op.includes('Conv'));
  const [imageName = '', projectionKernelName, projectionBiasName] = projection?.input ?? [];
  const [, kernelName = '', biasName = ''] = expansion?.input ?? [];
  const projectionKernel = getRequired(weights, projectionKernelName);
  const kernel = getRequired(weights, kernelName);
  const bias = getRequired(weights, biasName);

  const outputCount = Number(kernel.shape[OUTPUT_CHANNEL_AXIS]);
  const kernelValues = listValues(kernel);
  const multiplyByKernel = (row: number[]): number[] =>
    range(outputCount).map((output) =>
      sumBy(row, (value, index) => value * Number(kernelValues[index * outputCount + output])),
    );

  const projectionRows = chunk(listValues(projectionKernel), Number(projectionKernel.shape[OUTPUT_CHANNEL_AXIS]));
  const mergedKernel = projectionRows.flatMap(multiplyByKernel);
  const expandedBias = multiplyByKernel(listValues(getRequired(weights, projectionBiasName)));
  const mergedBias = listValues(bias).map((value, output) => value + Number(expandedBias[output]));

  return {
    nodes: nodes.map((node) => (node === projection ? { name: node.name, op: 'Identity', input: [imageName] } : node)),
    weights: new Map(weights)
      .set(kernelName, createFloatWeight(mergedKernel, projectionKernel.shape.with(OUTPUT_CHANNEL_AXIS, outputCount)))
      .set(biasName, createFloatWeight(mergedBias, bias.shape)),
  };
}
