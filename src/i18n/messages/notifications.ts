import { defineMessages } from '../defineMessages';

export const notificationsMessages = defineMessages({
  en: {
    off: 'Notifications are off',
    allow: 'Allow notifications',
    openSettings: 'Open notification settings',
    promptTitle: 'Let Rubban notify you?',
  },
  ar: {
    off: 'الإشعارات متوقفة',
    allow: 'السماح بالإشعارات',
    openSettings: 'فتح إعدادات الإشعارات',
    promptTitle: 'هل تسمح لربّان بإرسال الإشعارات؟',
  },
});
