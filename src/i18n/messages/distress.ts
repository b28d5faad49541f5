import { defineMessages } from '../defineMessages';

export const distressMessages = defineMessages({
  en: {
    title: 'Distress signals',
    subtitle: 'Annex IV',
    warningTitle: 'Only in distress',
    warningMessage:
      'Alone or together, these signals mean distress and a need for assistance. Any other use is prohibited, and so is any signal that could be taken for one.',
    'group.pyrotechnic': 'Flares, smoke and flames',
    'group.visual': 'Flags, shapes and arms',
    'group.sound': 'Sound and Morse',
    'group.radio': 'Radio and satellite',
    'group.location': 'Further aids to being found',
    quizMe: 'Quiz me on distress signals',
  },
  ar: {
    title: 'إشارات الاستغاثة',
    subtitle: 'الملحق IV',
    warningTitle: 'في المحنة فقط',
    warningMessage:
      'تدل هذه الإشارات، منفردة أو مجتمعة، على المحنة والحاجة إلى المساعدة. يُحظر استخدامها لأي غرض آخر، كما تُحظر أي إشارة قد تلتبس بها.',
    'group.pyrotechnic': 'الشعلات والدخان واللهب',
    'group.visual': 'الأعلام والأشكال والذراعان',
    'group.sound': 'الصوت وشفرة مورس',
    'group.radio': 'اللاسلكي والأقمار الصناعية',
    'group.location': 'وسائل إضافية تساعد في العثور عليك',
    quizMe: 'اختبار في إشارات الاستغاثة',
  },
});
