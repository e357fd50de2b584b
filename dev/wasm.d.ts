/** Metro resolves a .wasm import to an asset reference for Asset.fromModule. */
declare module '*.wasm' {
  const assetReference: number;
  export default assetReference;
}
