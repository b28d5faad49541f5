import { defineMessages } from '../defineMessages';

export const feedsMessages = defineMessages({
  en: {
    loading: 'Loading…',
    'title.failed': 'Needs connection',
    'title.not_available': 'Not available on this server',
    'title.preparing': 'Getting the latest data',
    'message.failed': 'Could not load {{subject}}. {{cause}}',
    'message.not_available':
      'This copy of Rubban has no source for {{subject}}. Whoever runs its server can add one.',
    'message.preparing':
      'The server is collecting {{subject}}. This can take a few minutes, and the screen updates by itself.',
    'subject.vessels': 'vessel targets',
    'subject.weather': 'the forecast',
    'subject.wind': 'the wind forecast',
    'subject.jamming': 'jamming reports',
    'subject.orbitalElements': 'satellite orbits',
    attribution: 'Data: {{source}}',
    linkFailed: 'Could not open {{url}}',
    updated: 'Updated {{age}}',
    cached: 'Saved copy, updated {{age}}',
    elsewhere: '{{label}}, for a position {{distance}} away',
    justNow: 'just now',
    ago: '{{span}} ago',
  },
  ar: {
    loading: 'جارٍ التحميل…',
    'title.failed': 'يلزم الاتصال',
    'title.not_available': 'غير متاح على هذا الخادم',
    'title.preparing': 'جارٍ جلب أحدث البيانات',
    'message.failed': 'تعذّر تحميل {{subject}}. {{cause}}',
    'message.not_available':
      'لا يتوفر في هذه النسخة من ربّان مصدر يقدّم {{subject}}. يمكن لمشغّل الخادم إضافته.',
    'message.preparing': 'يجمع الخادم {{subject}}. قد يستغرق ذلك بضع دقائق، وستُحدَّث الشاشة تلقائيًا.',
    'subject.vessels': 'بيانات السفن',
    'subject.weather': 'توقعات الطقس',
    'subject.wind': 'توقعات الرياح',
    'subject.jamming': 'تقارير التشويش',
    'subject.orbitalElements': 'مدارات الأقمار الصناعية',
    attribution: 'البيانات: {{source}}',
    linkFailed: 'تعذّر فتح {{url}}',
    updated: 'آخر تحديث {{age}}',
    cached: 'نسخة محفوظة، آخر تحديث {{age}}',
    elsewhere: '{{label}}، لموقع يبعد {{distance}}',
    justNow: 'الآن',
    ago: 'قبل {{span}}',
  },
});
