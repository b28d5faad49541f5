interface AssetRegistry {
  getAssetByID(assetId: number): { httpServerLocation: string; name: string; type: string };
}

const assetRegistry: AssetRegistry = require('react-native-web/dist/modules/AssetRegistry');

/** Returns the address at which Metro serves the result of `require('./file.ext')`. */
export function getAssetUrl(assetId: number): string {
  const { httpServerLocation, name, type } = assetRegistry.getAssetByID(assetId);
  return `${httpServerLocation}/${name}.${type}`;
}
