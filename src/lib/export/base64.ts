'worklet';

/** Bytes as native modules take them, since codegen has no type for a buffer. */
export type Base64 = string;

/** A multiple of 3, so that no chunk is padded, and small enough to pass as arguments. */
const CHUNK_BYTES = 8190;

export function toBase64(bytes: Uint8Array): Base64 {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    chunks.push(globalThis.btoa(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return chunks.join('');
}

export function textToBase64(text: string): Base64 {
  return toBase64(new globalThis.TextEncoder().encode(text));
}
