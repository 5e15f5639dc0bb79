/** Metro resolves an audio file to an asset id. */
declare module '*.ogg' {
  const assetId: number;
  export default assetId;
}
