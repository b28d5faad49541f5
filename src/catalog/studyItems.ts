import type { GlossaryTerm } from '../domain/glossary/glossaryTerm';
import { parseCitation } from '../domain/rules/citations';
import { formatCitation } from '../domain/rules/formatCitation';
import type { Rule } from '../domain/rules/rule';
import type { StudyItem, StudyItemRef } from '../domain/studyItem';
import { glossaryCatalog } from './glossary';
import { findOfficialParagraph } from './officialText';
import { ruleCatalog } from './rules';

function convertRule(rule: Rule): StudyItem {
  const citation = { ruleId: rule.id };
  const officialPassages = rule.paragraphs.map(({ label }) => ({
    anchor: label,
    textEn: findOfficialParagraph(rule.id, label, 'en') ?? '',
    textAr: findOfficialParagraph(rule.id, label, 'ar') ?? '',
  }));
  const studyPassages = rule.paragraphs.map(paragraph => ({
    anchor: paragraph.label,
    textEn: [paragraph.headingEn, paragraph.textEn, paragraph.tableEn].flat(2).join(' ').trim(),
    textAr: [paragraph.headingAr, paragraph.textAr, paragraph.tableAr].flat(2).join(' ').trim(),
  }));
  return {
    type: 'rule',
    id: rule.id,
    titleEn: `${formatCitation(citation, 'en')} · ${rule.titleEn}`,
    titleAr: `${formatCitation(citation, 'ar')} · ${rule.titleAr}`,
    passages: [
      { textEn: rule.summaryEn, textAr: rule.summaryAr },
      ...officialPassages,
      ...studyPassages,
      { textEn: rule.plainEn, textAr: rule.plainAr },
      { textEn: rule.exampleEn, textAr: rule.exampleAr },
      { textEn: rule.mistakeEn, textAr: rule.mistakeAr },
    ],
  };
}

function convertTerm(term: GlossaryTerm): StudyItem {
  return {
    type: 'term',
    id: term.id,
    titleEn: term.termEn,
    titleAr: term.termAr,
    citation: parseCitation(term.citation ?? ''),
    passages: [{ textEn: term.definitionEn, textAr: term.definitionAr }],
  };
}

let studyItems: StudyItem[] | undefined;

export function listStudyItems(): StudyItem[] {
  return (studyItems ??= [
    ...ruleCatalog.listAll().map(convertRule),
    ...glossaryCatalog.listAll().map(convertTerm),
  ]);
}

export function findStudyItem({ type, id }: StudyItemRef): StudyItem | undefined {
  return listStudyItems().find(item => item.type === type && item.id === id);
}
