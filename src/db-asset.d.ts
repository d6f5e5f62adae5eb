declare module '*.db' {
  const asset: import('./services/database/database.types').DatabaseAsset;
  export default asset;
}
