import type { Chapter } from '../domain/books/book';
import type { LifeSavingSignal } from '../domain/distress/lifeSavingSignal';
import type { FlagEntry } from '../domain/flags/flag';
import type { GlossaryTerm } from '../domain/glossary/glossaryTerm';
import { getLocalizedText, type Bilingual } from '../domain/language';
import { parseCitation } from '../domain/rules/citations';
import { formatCitation } from '../domain/rules/formatCitation';
import type { Rule } from '../domain/rules/rule';
import type { StudyItem, StudyItemRef, StudyItemType, StudyExcerpt } from '../domain/studyItem';
import { chapterCatalog } from './books';
import { buoyCatalog } from './buoys';
import { distressSignalCatalog } from './distressSignals';
import { flagCatalog } from './flags';
import { glossaryCatalog } from './glossary';
import { lifeSavingSignalCatalog } from './lifeSavingSignals';
import { findOfficialParagraph } from './officialText';
import { ruleCatalog } from './rules';
import { shapeCatalog } from './shapes';
import { signalCatalog } from './signals';
import { SEARCHABLE_TOOLS } from './tools';
import { vesselCatalog } from './vessels';

function convertRule(rule: Rule): StudyItem {
  const citation = { ruleId: rule.id };
  const officialExcerpts = rule.paragraphs.map(({ label }) => ({
    anchor: label,
    textEn: findOfficialParagraph(rule.id, label, 'en') ?? '',
    textAr: findOfficialParagraph(rule.id, label, 'ar') ?? '',
  }));
  const studyExcerpts = rule.paragraphs.map(paragraph => ({
    anchor: paragraph.label,
    textEn: [paragraph.headingEn, paragraph.textEn, paragraph.tableEn].flat(2).join(' ').trim(),
    textAr: [paragraph.headingAr, paragraph.textAr, paragraph.tableAr].flat(2).join(' ').trim(),
  }));
  return {
    type: 'rule',
    id: rule.id,
    titleEn: `${formatCitation(citation, 'en')} · ${rule.titleEn}`,
    titleAr: `${formatCitation(citation, 'ar')} · ${rule.titleAr}`,
    excerpts: [
      { textEn: rule.summaryEn, textAr: rule.summaryAr },
      ...officialExcerpts,
      ...studyExcerpts,
      { textEn: rule.plainEn, textAr: rule.plainAr },
      { textEn: rule.exampleEn, textAr: rule.exampleAr },
      { textEn: rule.mistakeEn, textAr: rule.mistakeAr },
    ],
  };
}

type NamedRecord = Bilingual<'name'> & { id: string; citation?: string };

function createExcerpt<Field extends string>(
  record: Bilingual<NoInfer<Field>>,
  field: Field,
): StudyExcerpt {
  return {
    textEn: getLocalizedText(record, field, 'en'),
    textAr: getLocalizedText(record, field, 'ar'),
  };
}

function createItem(type: StudyItemType, record: NamedRecord, excerpts: StudyExcerpt[]): StudyItem {
  const { id, nameEn, nameAr, citation = '' } = record;
  return {
    type,
    id,
    titleEn: nameEn,
    titleAr: nameAr,
    citation: parseCitation(citation),
    excerpts,
  };
}

/** Makes an item of each record, with one excerpt for each of `fields`. */
function convertRecords<Field extends string>(
  type: StudyItemType,
  records: readonly (NamedRecord & Bilingual<NoInfer<Field>>)[],
  fields: Field[],
): StudyItem[] {
  return records.map(record =>
    createItem(
      type,
      record,
      fields.map(field => createExcerpt(record, field)),
    ),
  );
}

function convertFlag(flag: FlagEntry): StudyItem {
  const excerpts = [createExcerpt(flag, 'meaning')];
  if (flag.kind !== 'signal') excerpts.push(createExcerpt(flag, 'appearance'));
  if (flag.note) excerpts.push(flag.note);
  return createItem('flag', flag, excerpts);
}

const LIFE_SAVING_EXCERPT: StudyExcerpt = {
  textEn: 'From the SOLAS table of life-saving signals.',
  textAr: 'من جدول إشارات الإنقاذ في اتفاقية سولاس (SOLAS).',
};

/** The title includes the meaning, because two signals can have the same name. */
function convertLifeSavingSignal(signal: LifeSavingSignal): StudyItem {
  return {
    type: 'lifeSaving',
    id: signal.id,
    titleEn: `${signal.nameEn} · ${signal.meaningEn}`,
    titleAr: `${signal.nameAr} · ${signal.meaningAr}`,
    excerpts: signal.note ? [signal.note, LIFE_SAVING_EXCERPT] : [LIFE_SAVING_EXCERPT],
  };
}

function convertTerm(term: GlossaryTerm): StudyItem {
  const record = { ...term, nameEn: term.termEn, nameAr: term.termAr };
  return createItem('term', record, [createExcerpt(term, 'definition')]);
}

/** A chapter has no excerpts here, so that listing items loads no chapter text. */
function convertChapter({ id, titleEn, titleAr }: Chapter): StudyItem {
  return { type: 'chapter', id, titleEn, titleAr, excerpts: [] };
}

let studyItems: StudyItem[] | undefined;

export function listStudyItems(): StudyItem[] {
  return (studyItems ??= [
    ...ruleCatalog.listAll().map(convertRule),
    ...convertRecords('vessel', vesselCatalog.listAll(), ['description']),
    ...convertRecords('shape', shapeCatalog.listAll(), ['description']),
    ...convertRecords('signal', signalCatalog.listAll(), ['meaning', 'note']),
    ...convertRecords('buoy', buoyCatalog.listAll(), ['meaning', 'coloring', 'note']),
    ...flagCatalog.listAll().map(convertFlag),
    ...convertRecords('distress', distressSignalCatalog.listAll(), ['meaning']),
    ...lifeSavingSignalCatalog.listAll().map(convertLifeSavingSignal),
    ...glossaryCatalog.listAll().map(convertTerm),
    ...chapterCatalog.listAll().map(convertChapter),
    ...convertRecords('tool', SEARCHABLE_TOOLS, ['summary']),
  ]);
}

export function findStudyItem({ type, id }: StudyItemRef): StudyItem | undefined {
  return listStudyItems().find(item => item.type === type && item.id === id);
}
