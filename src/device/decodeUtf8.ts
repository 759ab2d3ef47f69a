/** Drops a byte-order mark. Throws on invalid UTF-8, which would otherwise corrupt accents. */
export function decodeUtf8(bytes: Uint8Array | ArrayBuffer): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
