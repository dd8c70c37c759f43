import { onnx } from 'onnx-proto';

import { CHANNEL_COUNT, CLASS_NAMES, INPUT_NAME, OUTPUT_NAME, TILE_SIZE } from './classifier-format';
import { OnnxGraphBuilder } from './onnx-graph-builder';
import { getRequired, type SourceModel, type SourceNode } from './source-model';
import type { Weight } from './weights';

const { DataType } = onnx.TensorProto;

const IR_VERSION = 7;
const OPSET_VERSION = 13;
const NHWC_TO_NCHW = [0, 3, 1, 2];
const HWIO_TO_OIHW = [3, 2, 0, 1];
const DEPTHWISE_HWIO_TO_IOHW = [2, 3, 0, 1];

/** Returns the height and width entries of an NHWC list attribute. */
function getSpatialAttribute(node: SourceNode, name: string): number[] {
  return (node.attr?.[name]?.list?.i ?? []).slice(1, 3).map(Number);
}

/** Returns the `auto_pad` mode. TensorFlow's SAME puts the odd pixel at the end, as SAME_UPPER does. */
function getPaddingMode(node: SourceNode): string {
  return atob(node.attr?.padding?.s ?? '') === 'SAME' ? 'SAME_UPPER' : 'VALID';
}

/** The file keeps one byte per weight. ONNX Runtime folds the dequantization into constants when it loads the model. */
function addWeight(graph: OnnxGraphBuilder, { elements, shape, scale, min }: Weight): string {
  const scaled = graph.addNode('Mul', [graph.addFloatCast(graph.addTensor(elements, shape)), graph.addScalar(scale)]);
  return graph.addNode('Add', [scaled, graph.addScalar(min)]);
}

function addFusedActivation(graph: OnnxGraphBuilder, node: SourceNode, input: string): string {
  const fusedOperators = (node.attr?.fused_ops?.list?.s ?? []).map(atob).join();
  if (fusedOperators === 'BiasAdd') return input;
  if (fusedOperators === 'BiasAdd,Relu6') return graph.addNode('Clip', [input, graph.addScalar(0), graph.addScalar(6)]);
  throw new Error(`Node "${node.name}" has unsupported fused_ops "${fusedOperators}".`);
}

function addConvolution(graph: OnnxGraphBuilder, model: SourceModel, node: SourceNode, inputs: string[]): string {
  const isDepthwise = node.op === 'FusedDepthwiseConv2dNative';
  const kernelShape = getRequired(model.weights, node.input?.[1]).shape;
  const kernel = graph.addNode('Transpose', inputs.slice(1, 2), {
    perm: isDepthwise ? DEPTHWISE_HWIO_TO_IOHW : HWIO_TO_OIHW,
  });
  const convolution = graph.addNode('Conv', inputs.with(1, kernel), {
    auto_pad: getPaddingMode(node),
    group: isDepthwise ? Number(kernelShape[2]) : 1,
    kernel_shape: kernelShape.slice(0, 2),
    strides: getSpatialAttribute(node, 'strides'),
  });
  return addFusedActivation(graph, node, convolution);
}

function convertNode(graph: OnnxGraphBuilder, model: SourceModel, node: SourceNode, inputs: string[]): string {
  switch (node.op) {
    case 'Placeholder': {
      const pixels = graph.addNode('Transpose', [INPUT_NAME], { perm: NHWC_TO_NCHW });
      return graph.addNode('DequantizeLinear', [pixels, graph.addScalar(1 / 255)]);
    }
    case 'Const':
      return addWeight(graph, getRequired(model.weights, node.name));
    case '_FusedConv2D':
    case 'FusedDepthwiseConv2dNative':
      return addConvolution(graph, model, node, inputs);
    case '_FusedMatMul':
      return addFusedActivation(graph, node, graph.addNode('Gemm', inputs));
    case 'AvgPool':
      return graph.addNode('AveragePool', inputs, {
        auto_pad: getPaddingMode(node),
        kernel_shape: getSpatialAttribute(node, 'ksize'),
        strides: getSpatialAttribute(node, 'strides'),
      });
    case 'Squeeze':
      return graph.addNode('Flatten', inputs);
    case 'AddV2':
      return graph.addNode('Add', inputs);
    case 'Mul':
    case 'Sub':
    case 'Softmax':
    case 'Identity':
      return graph.addNode(node.op, inputs);
    default:
      throw new Error(`Node "${node.name}" has unsupported operator "${node.op}".`);
  }
}

function describeTensor(name: string, elemType: number, shape: number[]): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType, shape: { dim: shape.map((dimValue) => ({ dimValue })) } } } };
}

/** Returns the ONNX file of `model`, which takes one uint8 NHWC tile and returns a probability per class. */
export function convertModel(model: SourceModel): Uint8Array {
  const graph = new OnnxGraphBuilder();
  const valueNames = new Map<string, string>();
  for (const node of model.nodes) {
    // A "^" prefix marks a control dependency, which carries no value.
    const inputNames = (node.input ?? []).filter((name) => !name.startsWith('^'));
    const inputs = inputNames.map((name) => getRequired(valueNames, name));
    valueNames.set(node.name, convertNode(graph, model, node, inputs));
  }
  const lastValueName = getRequired(valueNames, model.nodes.at(-1)?.name);

  return onnx.ModelProto.encode({
    irVersion: IR_VERSION,
    opsetImport: [{ domain: '', version: OPSET_VERSION }],
    metadataProps: [{ key: 'class_names', value: CLASS_NAMES.join() }],
    graph: {
      name: 'mobilenet_v2_mid',
      node: [...graph.nodes, { opType: 'Identity', input: [lastValueName], output: [OUTPUT_NAME] }],
      initializer: graph.initializers,
      input: [describeTensor(INPUT_NAME, DataType.UINT8, [1, TILE_SIZE, TILE_SIZE, CHANNEL_COUNT])],
      output: [describeTensor(OUTPUT_NAME, DataType.FLOAT, [1, CLASS_NAMES.length])],
    },
  }).finish();
}
