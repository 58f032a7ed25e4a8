/** AES-256-GCM. Sealed bytes are a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(key: Uint8Array, plain: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, the bytes and `boundTo` are exactly those that sealed it. */
  open(key: Uint8Array, sealed: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>;
}
