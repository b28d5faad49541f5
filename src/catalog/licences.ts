export interface PackageLicence {
  name: string;
  spdxId: string;
  /** Null if the package ships no licence file. */
  text: string | null;
}

export function loadLicences(): PackageLicence[] {
  return require('../../generated/licences.json');
}
