import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  en: {
    appName: 'Rubban',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    dismiss: 'Dismiss',
    done: 'Done',
    retry: 'Try again',
    clearSearch: 'Clear search',
    switchLanguage: 'Switch to Arabic',
    noMatches: 'Nothing found',
    noMatchesHint: 'Try fewer words, or search in the other language.',
    listSeparator: ', ',
  },
  ar: {
    appName: 'ربّان',
    back: 'رجوع',
    cancel: 'إلغاء',
    close: 'إغلاق',
    dismiss: 'إخفاء',
    done: 'تم',
    retry: 'أعد المحاولة',
    clearSearch: 'مسح البحث',
    switchLanguage: 'التبديل إلى الإنجليزية',
    noMatches: 'لا توجد نتائج',
    noMatchesHint: 'جرّب كلمات أقل، أو ابحث باللغة الأخرى.',
    listSeparator: '، ',
  },
});
