import { buoySchema } from '../../src/domain/buoys/buoy';
import { flagSchema, flagSignalSchema } from '../../src/domain/flags/flag';
import { buildDeck, CARD_BEARING_DEG } from '../../src/domain/flashcards/deck';
import { GLOSSARY_TOPICS, glossaryTermSchema } from '../../src/domain/glossary/glossaryTerm';
import { getLightPattern } from '../../src/domain/lights/lightPattern';
import { vesselRecordSchema } from '../../src/domain/lights/vessel';
import { ruleSchema } from '../../src/domain/rules/ruleSchema';
import { shapeRecordSchema } from '../../src/domain/shapes/shape';
import { signalSchema } from '../../src/domain/sounds/signal';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

/** Writes ids only, so that counting the due cards at start-up loads no content. */
export function generateFiles(): void {
  const rules = readContentRecords('rules', ruleSchema).toSorted(
    (left, right) => Number(left.part === 'annexes') - Number(right.part === 'annexes'),
  );
  const vessels = readContentRecords('vessels', vesselRecordSchema);
  const signals = readContentRecords('signals', signalSchema).filter(signal => !signal.isExample);
  const terms = readContentRecords('glossary', glossaryTermSchema).toSorted(
    (left, right) => GLOSSARY_TOPICS.indexOf(left.topic) - GLOSSARY_TOPICS.indexOf(right.topic),
  );
  writeGeneratedJson('flashcard-decks.json', [
    buildDeck('rules', rules),
    buildDeck('lights', vessels, vessel => getLightPattern(vessel, CARD_BEARING_DEG)),
    buildDeck('shapes', readContentRecords('shapes', shapeRecordSchema), shape => shape.hoists),
    buildDeck('sounds', signals, signal => [signal.group, signal.pattern]),
    buildDeck('buoys', readContentRecords('buoys', buoySchema)),
    buildDeck('flags', [
      ...readContentRecords('flags', flagSchema),
      ...readContentRecords('flag-signals', flagSignalSchema),
    ]),
    buildDeck('glossary', terms),
  ]);
}
