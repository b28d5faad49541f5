import { defineMessages } from '../defineMessages';

export const callFailureMessages = defineMessages({
  en: {
    offline: 'This device is offline. Connect to Wi-Fi or mobile data.',
    unreachable: 'The server did not answer. It may be down, or this network may not reach it.',
    service_failed: 'The service failed on the server’s side. Try again later.',
    service_busy: 'The service is busy and cannot take this request. Try again in a few minutes.',
  },
  ar: {
    offline: 'هذا الجهاز غير متصل. اتصل بشبكة لاسلكية أو ببيانات الهاتف.',
    unreachable: 'لم يستجب الخادم. ربما يكون متوقفًا أو لا تصل إليه هذه الشبكة.',
    service_failed: 'تعطّلت الخدمة من جهة الخادم. أعد المحاولة لاحقًا.',
    service_busy: 'الخدمة مشغولة ولا تستطيع استقبال هذا الطلب. أعد المحاولة بعد بضع دقائق.',
  },
});
