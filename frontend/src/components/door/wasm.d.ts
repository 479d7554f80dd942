/** Metro exports the file as an asset, and gives its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
