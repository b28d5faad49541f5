import { defineMessages } from '../defineMessages';

export const instructorMessages = defineMessages({
  en: {
    title: 'Ask instructor',
    question: 'Your question',
    send: 'Send question',
    stop: 'Stop answer',
    newQuestion: 'New question',
    tooLong: 'Shorten your question to {{max}} characters. It has {{length}}.',
    privacyTitle: 'Your question leaves this device',
    privacyMessage:
      'It goes to our server and to the AI model that writes the answer, with the chapter and language. Leave out personal details.',
    suggestions: 'Suggested questions',
    waiting: 'Reading the book…',
    stopped: 'You stopped this answer.',
    caution: 'An AI answer can be wrong. Check it against the passages.',
    sources: 'Passages used',
    localExcerpts: 'Best matches on this device',
    noExcerpts: 'Nothing in this book or the rules matches. Try other words.',
    'failure.connection.title': 'Instructor needs a connection',
    'failure.connection.message':
      'Without one, Rubban still finds the passages that match your question.',
    'failure.stalled.title': 'The answer stopped arriving',
    'failure.stalled.message': 'Nothing came for 20 seconds.',
    'failure.unavailable.title': 'The instructor is not set up',
    'failure.unavailable.message':
      'It is not available on this server. Rubban still finds the passages that match your question.',
    'failure.busy.title': 'The instructor is busy',
    'failure.busy.message': 'There are too many questions just now. Try again in a minute.',
  },
  ar: {
    title: 'اسأل المدرّب',
    question: 'سؤالك',
    send: 'أرسل السؤال',
    stop: 'أوقف الإجابة',
    newQuestion: 'سؤال جديد',
    tooLong: 'اختصر سؤالك إلى {{max}} حرف. طوله الآن {{length}}.',
    privacyTitle: 'سؤالك يغادر هذا الجهاز',
    privacyMessage:
      'يُرسل مع الفصل واللغة إلى خادمنا وإلى نموذج الذكاء الاصطناعي الذي يكتب الإجابة. لا تذكر فيه بيانات شخصية.',
    suggestions: 'أسئلة مقترحة',
    waiting: 'يراجع الكتاب…',
    stopped: 'أوقفت هذه الإجابة.',
    caution: 'قد تخطئ إجابة الذكاء الاصطناعي، فقارنها بالفقرات.',
    sources: 'الفقرات المستخدمة',
    localExcerpts: 'أقرب الفقرات على هذا الجهاز',
    noExcerpts: 'لا شيء يطابق سؤالك في هذا الكتاب أو القواعد. جرّب كلمات أخرى.',
    'failure.connection.title': 'المدرّب يحتاج إلى اتصال',
    'failure.connection.message': 'من دونه يظل ربّان يجد لك الفقرات التي تطابق سؤالك.',
    'failure.stalled.title': 'توقف وصول الإجابة',
    'failure.stalled.message': 'لم يصل شيء طوال 20 ثانية.',
    'failure.unavailable.title': 'المدرّب غير مُفعّل',
    'failure.unavailable.message':
      'هذه الخدمة غير متاحة على هذا الخادم. ويظل ربّان يجد لك الفقرات التي تطابق سؤالك.',
    'failure.busy.title': 'المدرّب مشغول',
    'failure.busy.message': 'الأسئلة كثيرة الآن. أعد المحاولة بعد دقيقة.',
  },
});
