import { decompressText } from '../domain/text/compression';
import { createCatalog } from './createCatalog';

export interface PackageLicence {
  name: string;
  spdxId: string;
  /** False if the package ships no licence file. */
  hasText: boolean;
}

export function loadLicences(): PackageLicence[] {
  return require('../../generated/licences.json');
}

/** Texts by package name. They repeat each other, so they are compressed together. */
export const licenceTextCatalog = createCatalog<{ id: string; text: string }>('licence text', () =>
  JSON.parse(decompressText(require('../../generated/licence-texts.json'))),
);
