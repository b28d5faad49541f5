import { extractStems } from './extractTerms';

/** The books' term for what a cadet may call by an everyday name. */
const BOOK_TERMS_BY_PHRASE: Record<string, string> = {
  'black box': 'VDR voyage data recorder',
  captain: 'master',
  'close pass': 'CPA closest approach',
  'electronic chart': 'ECDIS',
  gps: 'GNSS',
  hurricane: 'tropical cyclone',
  mob: 'overboard',
  oow: 'officer watch',
  plimsoll: 'load line',
  rubbish: 'garbage',
  transponder: 'AIS',
  trash: 'garbage',
  tss: 'traffic separation scheme',
  typhoon: 'tropical cyclone',
  ukc: 'under-keel clearance',
  'ارتفاع الماء': 'المد الجزر',
  'الصندوق الأسود': 'VDR مسجل بيانات الرحلة',
  الكابتن: 'الربان',
  النفايات: 'القمامة',
  'وقع في الماء': 'سقوط شخص',
  'سقط في الماء': 'سقوط شخص',
};

/** Appends the books' term for each everyday phrase whose words are all in `question`. */
export function expandQuestion(question: string): string {
  const questionStems = new Set(extractStems(question));
  const bookTerms = Object.entries(BOOK_TERMS_BY_PHRASE)
    .filter(([phrase]) => extractStems(phrase).every(stem => questionStems.has(stem)))
    .map(([, bookTerm]) => bookTerm);
  return [question, ...bookTerms].join(' ');
}
