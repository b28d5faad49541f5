import type { Bilingual } from '../domain/language';
import type { ChoiceItem } from '../domain/signalsTest/signalsTest';
import type { Catalog } from './createCatalog';
import { flagCatalog } from './flags';
import { lifeSavingSignalCatalog } from './lifeSavingSignals';

type NamedSignal = Bilingual<'name' | 'meaning'> & { note?: Bilingual<'text'> };

/** The catalog that resolves the ids of each multiple-choice part. */
export const CHOICE_CATALOGS: Record<ChoiceItem['part'], Catalog<NamedSignal>> = {
  meaning: flagCatalog,
  lifeSaving: lifeSavingSignalCatalog,
};
