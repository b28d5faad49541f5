import { normalizeSearchText } from '../text/findTextMatches';

const ENGLISH_STOP_WORDS = `
  a about after all also am an and any are as at be because been before being between but by can
  chapter could did do does doesn don explain for from get had has have he her him his how i if in
  instead into is isn it its just ll may me mean much must my no not of on once one or our please
  rather s shall she should so summarise summarize t tell than that the their them then there these
  they this those to us ve was we were what when where whether which while who why will with would
  you your`;

const ARABIC_STOP_WORDS = `
  إذا إلى أم أما أن أنا أنت أنه أنها أو أي أين اشرح التي الذي الذين الفصل به بها بعد بين تكون ثم
  حتى حين ذلك على عليه عليها عن عند عندما غير فهل فأين في فيه فيها قبل قد كان كانت كل كم كما كيف لا
  لأن لخص لكن لم لماذا لن له لها لي ما ماذا متى مع من منه منها هذا هذه هل هو هي و ولا وما وماذا
  وهو وهي يجب يكون يمكن`;

/** Function words, and words that only frame a question, in their normalized form. */
export const STOP_WORDS = new Set(
  normalizeSearchText(ENGLISH_STOP_WORDS + ARABIC_STOP_WORDS).split(' '),
);
