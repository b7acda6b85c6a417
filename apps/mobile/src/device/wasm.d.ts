// In a browser, Metro turns the import of a WebAssembly file into its address.
declare module '*.wasm' {
  const url: string;
  export default url;
}
