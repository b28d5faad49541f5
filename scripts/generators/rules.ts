import { keyTermSchema } from '../../src/domain/rules/recall/keyTerm';
import type { RuleHeading } from '../../src/domain/rules/rule';
import { ruleSceneSchema } from '../../src/domain/rules/ruleScene';
import { ruleSchema } from '../../src/domain/rules/ruleSchema';
import { formatExponents } from '../books/applyTypography';
import { readContentRecords, writeGeneratedFile, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const records = readContentRecords('rules', ruleSchema);
  const rules = [
    ...records.filter(rule => rule.part !== 'annexes'),
    ...records.filter(rule => rule.part === 'annexes'),
  ];
  const headings = rules.map(
    ({ id, number, part, section, category, titleEn, titleAr }): RuleHeading => ({
      id,
      number,
      part,
      section,
      category,
      titleEn,
      titleAr,
    }),
  );
  writeGeneratedFile('rules.json', formatExponents(JSON.stringify(rules)));
  writeGeneratedJson('rule-headings.json', headings);
  writeGeneratedJson('rule-scenes.json', readContentRecords('rule-scenes', ruleSceneSchema));
  writeGeneratedJson('rule-terms.json', readContentRecords('rule-terms', keyTermSchema));
}
