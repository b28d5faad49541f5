import { defineMessages } from '../defineMessages';

export const figuresMessages = defineMessages({
  en: {
    unknownTitle: 'Picture or sound not available',
    unknownMessage: 'Update Rubban to see or hear it.',
  },
  ar: {
    unknownTitle: 'الصورة أو الصوت غير متاح',
    unknownMessage: 'حدّث تطبيق ربّان لعرض الصورة أو سماع الصوت.',
  },
});
