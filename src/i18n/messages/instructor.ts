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
    queueTitle: 'You are number {{position}} in the queue',
    queueMessage:
      'The instructor is answering others. Keep this open, and your answer will start by itself.',
    stopped: 'You stopped this answer.',
    caution: 'An AI answer can be wrong. Check it against the passages.',
    sources: 'Passages used',
    localExcerpts: 'Best matches on this device',
    noExcerpts: 'Nothing in this book or the rules matches. Try other words.',
    failureTitle: 'Instructor needs a connection',
    unavailableTitle: 'The instructor is not set up',
    'failure.interrupted': 'The answer was cut short: the link to the server closed.',
    'failure.stalled': 'The answer stopped arriving. Nothing came for 20 seconds.',
    'failure.truncated':
      'The answer was cut short at its length or time limit, where the server ends it. Try a narrower question.',
    'failure.unavailable':
      'It is not available on this server. Rubban still finds the passages that match your question.',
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
    queueTitle: 'ترتيبك في قائمة الانتظار: {{position}}',
    queueMessage: 'المدرّب يجيب آخرين الآن. أبقِ هذه النافذة مفتوحة وستبدأ إجابتك تلقائيًا.',
    stopped: 'أوقفت هذه الإجابة.',
    caution: 'قد تخطئ إجابة الذكاء الاصطناعي، فقارنها بالفقرات.',
    sources: 'الفقرات المستخدمة',
    localExcerpts: 'أقرب الفقرات على هذا الجهاز',
    noExcerpts: 'لا شيء يطابق سؤالك في هذا الكتاب أو القواعد. جرّب كلمات أخرى.',
    failureTitle: 'المدرّب يحتاج إلى اتصال',
    unavailableTitle: 'المدرّب غير مُفعّل',
    'failure.interrupted': 'لم تكتمل الإجابة لانقطاع الاتصال بالخادم.',
    'failure.stalled': 'توقف وصول الإجابة. لم يصل شيء طوال 20 ثانية.',
    'failure.truncated':
      'أنهى الخادم الإجابة لبلوغها الحد الأقصى للطول أو للوقت. جرّب سؤالًا أكثر تحديدًا.',
    'failure.unavailable':
      'هذه الخدمة غير متاحة على هذا الخادم. ويظل ربّان يجد لك الفقرات التي تطابق سؤالك.',
  },
});
