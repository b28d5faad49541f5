import { ruleCatalog } from '../../src/catalog/rules';
import { parseCitation } from '../../src/domain/rules/citations';

/** The treaty's short phrases that examiners expect verbatim. */
const TERMS_BY_CITATION = {
  'Rule 2(a)': ['ordinary practice of seamen', 'special circumstances of the case'],
  'Rule 2(b)': [
    'all dangers of navigation and collision',
    'departure from these Rules',
    'immediate danger',
  ],
  'Rule 3(a)': ['every description of water craft'],
  'Rule 3(b)': ['propelled by machinery'],
  'Rule 3(f)': ['exceptional circumstance'],
  'Rule 3(g)': ['nature of her work'],
  'Rule 3(h)': ['available depth and width of navigable water'],
  'Rule 3(k)': ['observed visually'],
  'Rule 5': ['proper look-out', 'sight and hearing', 'all available means', 'full appraisal'],
  'Rule 6': ['proper and effective action', 'prevailing circumstances and conditions'],
  'Rule 6(a)(i)': ['state of visibility'],
  'Rule 6(a)(ii)': ['traffic density'],
  'Rule 6(a)(iii)': ['manoeuvrability', 'stopping distance and turning ability'],
  'Rule 6(a)(iv)': ['background light', 'back scatter'],
  'Rule 6(a)(v)': ['proximity of navigational hazards'],
  'Rule 6(a)(vi)': ['available depth of water'],
  'Rule 6(b)(i)': ['characteristics, efficiency and limitations'],
  'Rule 6(b)(ii)': ['range scale in use'],
  'Rule 6(b)(v)': ['number, location and movement'],
  'Rule 6(b)(vi)': ['more exact assessment'],
  'Rule 7(a)': ['deemed to exist'],
  'Rule 7(b)': ['long-range scanning', 'early warning', 'equivalent systematic observation'],
  'Rule 7(c)': ['scanty radar information'],
  'Rule 7(d)(i)': ['does not appreciably change'],
  'Rule 8(a)': ['positive', 'in ample time', 'good seamanship'],
  'Rule 8(b)': ['readily apparent', 'visually or by radar', 'a succession of small alterations'],
  'Rule 8(c)': ['alteration of course alone', 'in good time', 'close-quarters situation'],
  'Rule 8(d)': ['safe distance', 'finally past and clear'],
  'Rule 8(e)': ['slacken her speed', 'take all way off'],
  'Rule 8(f)(i)': ['early action', 'sufficient sea-room'],
  'Rule 9(a)': ['outer limit', 'safe and practicable'],
  'Rule 9(f)': ['intervening obstruction', 'particular alertness and caution'],
  'Rule 10(c)': ['at right angles', 'general direction of traffic flow'],
  'Rule 10(h)': ['as wide a margin as is practicable'],
  'Rule 12(a)(iii)': ['determine with certainty'],
  'Rule 13(b)': ['22.5 degrees abaft'],
  'Rule 13(c)': ['act accordingly'],
  'Rule 14(a)': ['reciprocal or nearly reciprocal'],
  'Rule 14(b)': ['in a line or nearly in a line', 'corresponding aspect'],
  'Rule 15': ['circumstances of the case admit', 'avoid crossing ahead'],
  'Rule 16': ['early and substantial action', 'keep well clear'],
  'Rule 17(a)(i)': ['keep her course and speed'],
  'Rule 17(a)(ii)': ['by her manoeuvre alone'],
  'Rule 17(b)': ['best aid to avoid collision'],
  'Rule 18(d)(ii)': ['full regard to her special condition'],
  'Rule 18(e)': ['keep well clear'],
  'Rule 19(b)': ['ready for immediate manoeuvre'],
  'Rule 19(d)': ['by radar alone', 'avoiding action in ample time'],
  'Rule 19(e)': ['extreme caution', 'until danger of collision is over'],
  'Rule 20(a)': ['in all weathers'],
  'Rule 20(b)': ['distinctive character'],
  'Rule 21(a)': ['unbroken light'],
  'Rule 24(h)': ['all possible measures'],
  'Rule 25(d)(i)': ['in sufficient time to prevent collision'],
  'Rule 26(d)': ['close proximity'],
  'Rule 27(a)(i)': ['where they can best be seen'],
  'Rule 27(a)(iii)': ['making way through the water'],
  'Rule 34(a)': ['operating astern propulsion'],
  'Rule 34(d)': ['at least five short and rapid blasts'],
  'Rule 35(a)': ['at intervals of not more than 2 minutes'],
  'Rule 35(h)': ['separate and distinct strokes'],
};

test.each(Object.entries(TERMS_BY_CITATION))(
  'the study wording of %s keeps %j',
  (citation, terms) => {
    const { ruleId, label } = parseCitation(citation);
    const { textEn } = ruleCatalog
      .getById(ruleId)
      .paragraphs.find(paragraph => paragraph.label === label);

    expect(terms.filter(term => !textEn.toLowerCase().includes(term.toLowerCase()))).toEqual([]);
  },
);
