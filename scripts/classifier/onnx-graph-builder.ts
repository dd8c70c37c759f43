import { onnx } from 'onnx-proto';

const { AttributeType } = onnx.AttributeProto;
const { DataType } = onnx.TensorProto;

type AttributeValue = number | number[] | string;

function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return { name, type: AttributeType.INTS, ints: value };
}

/** Collects the nodes and initializers of an ONNX graph. Each `add` method returns the name of the new value. */
export class OnnxGraphBuilder {
  readonly nodes: onnx.INodeProto[] = [];
  readonly initializers: onnx.ITensorProto[] = [];

  addNode(opType: string, input: string[], attributes: Record<string, AttributeValue> = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  addScalar(value: number): string {
    return this.addInitializer({ dataType: DataType.FLOAT, dims: [], floatData: [value] });
  }

  addTensor(elements: Uint8Array | Float32Array, shape: number[]): string {
    return elements instanceof Float32Array
      ? this.addInitializer({ dataType: DataType.FLOAT, dims: shape, floatData: [...elements] })
      : this.addInitializer({ dataType: DataType.UINT8, dims: shape, rawData: elements });
  }

  addFloatCast(input: string): string {
    return this.addNode('Cast', [input], { to: DataType.FLOAT });
  }

  private addInitializer(tensor: onnx.ITensorProto): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }
}
