import { countElements, type Weight } from './weights';

/** A node of a TensorFlow.js graph model. String attributes are in base64, and integers are decimal strings. */
export interface SourceNode {
  name: string;
  op: string;
  input?: string[];
  attr?: Record<string, { s?: string; list?: { i?: string[]; s?: string[] } }>;
}

export interface SourceModel {
  /** In topological order. */
  nodes: SourceNode[];
  weights: Map<string, Weight>;
}

export function getRequired<Value>(values: Map<string, Value>, name: string | undefined): Value {
  const value = values.get(name ?? '');
  if (value === undefined) throw new Error(`The source graph does not define "${name}" before its use.`);
  return value;
}

/** Reads the graph and the uint8 weights of nsfwjs's MobileNetV2Mid model. */
export async function loadSourceModel(): Promise<SourceModel> {
  // A dynamic import selects the ES module build. The CommonJS build takes over 10 s to load the weights.
  const { MobileNetV2MidModel } = await import('nsfwjs/models/mobilenet_v2_mid');
  const { default: modelJson } = await MobileNetV2MidModel.modelJson();
  const shards = await Promise.all(MobileNetV2MidModel.weightBundles.map((loadShard) => loadShard()));
  const weightBytes = Buffer.concat(shards.map((shard) => Buffer.from(shard.default, 'base64')));

  const weights = new Map<string, Weight>();
  let offset = 0;
  for (const { name, shape, quantization } of modelJson.weightsManifest.flatMap((group) => group.weights)) {
    if (quantization?.dtype !== 'uint8' || quantization.scale === undefined || quantization.min === undefined) {
      throw new Error(`Weight "${name}" has quantization ${JSON.stringify(quantization)}; expected affine uint8.`);
    }
    const byteCount = countElements(shape);
    const elements = weightBytes.subarray(offset, offset + byteCount);
    weights.set(name, { shape, elements, scale: quantization.scale, min: quantization.min });
    offset += byteCount;
  }

  const { node: nodes } = modelJson.modelTopology as { node: SourceNode[] };
  return { nodes, weights };
}
