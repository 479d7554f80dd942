/** A test's database is gone before optimising its WebAssembly pays, which takes 2 s of CPU. */
export const SHORT_LIVED = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];
