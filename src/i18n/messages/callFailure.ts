import { defineMessages } from '../defineMessages';

export const callFailureMessages = defineMessages({
  en: {
    offline: 'This device is offline. Connect to Wi-Fi or mobile data.',
    unreachable: 'Rubban could not get through. Try again later, or on another network.',
    service_failed: 'Something went wrong at our end. Try again later.',
    service_busy: 'The service is busy and cannot take this request. Try again in a few minutes.',
  },
  ar: {
    offline: 'هذا الجهاز غير متصل. اتصل بشبكة لاسلكية أو ببيانات الهاتف.',
    unreachable: 'تعذّر على ربّان الاتصال. أعد المحاولة لاحقًا أو عبر شبكة أخرى.',
    service_failed: 'حدث خلل من جهتنا. أعد المحاولة لاحقًا.',
    service_busy: 'الخدمة مشغولة ولا تستطيع استقبال هذا الطلب. أعد المحاولة بعد بضع دقائق.',
  },
});
