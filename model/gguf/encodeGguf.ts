// Writes version 3 of the GGUF format: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md

const VERSION = 3;
const ALIGNMENT = 32;
const VALUE_TYPES = {uint32: 4, int32: 5, float32: 6, boolean: 7, string: 8, array: 9};
const TENSOR_TYPES = {float32: 0, q8: 8};
const Q8_BLOCK_LENGTH = 32;
const MIN_NORMAL_FLOAT16 = 2 ** -14;

export type MetadataValue =
  | {type: 'uint32' | 'int32' | 'float32'; value: number}
  | {type: 'boolean'; value: boolean}
  | {type: 'string'; value: string}
  | {type: 'array'; value: [MetadataValue, ...MetadataValue[]]};

export interface Tensor {
  name: string;
  /** The innermost dimension comes first. */
  shape: number[];
  type: keyof typeof TENSOR_TYPES;
  values: Float32Array;
}

/** Typed arrays use the computer's byte order, and GGUF is little-endian like every current one. */
function getBytes(array: ArrayBufferView): Buffer {
  return Buffer.from(array.buffer, array.byteOffset, array.byteLength);
}

const encodeUint32 = (value: number): Buffer => getBytes(Uint32Array.of(value));
const encodeUint64 = (value: number): Buffer => getBytes(BigUint64Array.of(BigInt(value)));

function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

function encodeValue(item: MetadataValue): Buffer {
  switch (item.type) {
    case 'uint32':
    case 'int32':
      return encodeUint32(item.value);
    case 'float32':
      return getBytes(Float32Array.of(item.value));
    case 'boolean':
      return Buffer.of(Number(item.value));
    case 'string':
      return encodeString(item.value);
    case 'array':
      return Buffer.concat([
        encodeUint32(VALUE_TYPES[item.value[0].type]),
        encodeUint64(item.value.length),
        ...item.value.map(encodeValue),
      ]);
  }
}

/** Returns the half-precision bits of `value`, which is from 2^-14 to 65504. */
function encodeFloat16(value: number): number {
  const exponent = Math.floor(Math.log2(value));
  return (exponent + 15) * 1024 + Math.round((value / 2 ** exponent - 1) * 1024);
}

/** Q8_0 stores each 32 values as a half-precision scale and 32 signed bytes. */
export function quantiseQ8(values: Float32Array): Buffer {
  const blockSize = 2 + Q8_BLOCK_LENGTH;
  const bytes = Buffer.alloc((values.length / Q8_BLOCK_LENGTH) * blockSize);
  for (let blockIndex = 0; blockIndex * Q8_BLOCK_LENGTH < values.length; blockIndex++) {
    const block = values.subarray(blockIndex * Q8_BLOCK_LENGTH, (blockIndex + 1) * Q8_BLOCK_LENGTH);
    const scale = Math.max(Math.max(...block.map(Math.abs)) / 127, MIN_NORMAL_FLOAT16);
    const offset = bytes.writeUInt16LE(encodeFloat16(scale), blockIndex * blockSize);
    block.forEach((value, index) => bytes.writeInt8(Math.round(value / scale), offset + index));
  }
  return bytes;
}

function padToAlignment(bytes: Buffer): Buffer {
  return Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);
}

export function encodeGguf(metadata: Record<string, MetadataValue>, tensors: Tensor[]): Buffer {
  const entries = Object.entries(metadata);
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(VERSION),
    encodeUint64(tensors.length),
    encodeUint64(entries.length),
  ];
  for (const [key, item] of entries) {
    header.push(encodeString(key), encodeUint32(VALUE_TYPES[item.type]), encodeValue(item));
  }
  const data: Buffer[] = [];
  let offset = 0;
  for (const {name, shape, type, values} of tensors) {
    header.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
    header.push(encodeUint32(TENSOR_TYPES[type]), encodeUint64(offset));
    const bytes = padToAlignment(type === 'q8' ? quantiseQ8(values) : getBytes(values));
    data.push(bytes);
    offset += bytes.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...data]);
}
