/** Metro resolves an image import to an asset id. */
declare module "*.svg" {
  const assetId: number;
  export default assetId;
}
