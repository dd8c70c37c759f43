/** A tensor whose values are `elements[index] * scale + min`. The source model's elements are bytes. */
export interface Weight {
  shape: number[];
  elements: Uint8Array | Float32Array;
  scale: number;
  min: number;
}

/** The axes of a convolution kernel. A depthwise kernel has its channels on the input axis. */
export const INPUT_CHANNEL_AXIS = 2;
export const OUTPUT_CHANNEL_AXIS = 3;

export function countElements(shape: number[]): number {
  return shape.reduce((product, dimension) => product * dimension, 1);
}

export function listValues({ elements, scale, min }: Weight): number[] {
  return Array.from(elements, (element) => element * scale + min);
}

export function createFloatWeight(values: number[], shape: number[]): Weight {
  return { shape, elements: Float32Array.from(values), scale: 1, min: 0 };
}

/** Returns the entries of `weight` whose index along `axis` is in `indices`, in their original order. */
export function selectIndices(weight: Weight, axis: number, indices: number[]): Weight {
  const stride = countElements(weight.shape.slice(axis + 1));
  const axisLength = Number(weight.shape[axis]);
  const elements = weight.elements.filter((_element, offset) =>
    indices.includes(Math.floor(offset / stride) % axisLength),
  );
  return { ...weight, elements, shape: weight.shape.with(axis, indices.length) };
}
