/**
 * The content security policy of the page and its workers. Only the app's own files run.
 * It is also written into the page, for hosts that send no such header.
 */
export const PAGE_POLICY = [
  "default-src 'none'",
  // SQLite is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web and the libraries above it write their style sheets at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self'",
  "manifest-src 'self'",
  "worker-src 'self'",
  // The user may name a server of their own.
  "connect-src 'self' https: http://localhost:* http://127.0.0.1:*",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
