import { defineMessages } from '../defineMessages';

export const errorLogMessages = defineMessages({
  en: {
    title: 'Error log',
    subtitle: 'See or share what went wrong',
    privacyTitle: 'Kept on this device',
    privacyMessage:
      'The log holds no positions and nothing that you typed. It is sent only if you share it, which helps when you report a problem.',
    repeated: '{{time}} · {{occurrenceCount}} times',
    emptyTitle: 'No errors recorded',
    emptyMessage:
      'If something goes wrong, its cause is kept here for you to share. Nothing is sent by itself.',
    share: 'Share',
    shareFailed: 'Could not share the log. Try again.',
    clear: 'Clear',
    clearTitle: 'Clear the error log?',
    clearMessage:
      'Its entries cannot be brought back. Your progress and settings stay as they are.',
    clearConfirm: 'Clear the log',
  },
  ar: {
    title: 'سجل الأعطال',
    subtitle: 'اطّلع على أعطال التطبيق أو شاركها',
    privacyTitle: 'محفوظ على هذا الجهاز',
    privacyMessage:
      'لا يتضمن السجل أي موقع جغرافي ولا شيئًا مما كتبته. ولا يُرسل إلا إذا شاركته، وهذا يفيد عند الإبلاغ عن مشكلة.',
    repeated: '{{time}} · عدد المرات: {{occurrenceCount}}',
    emptyTitle: 'لا أعطال مسجّلة',
    emptyMessage: 'إذا حدث عطل فسيُحفظ سببه هنا لتشاركه. لا يُرسل شيء تلقائيًا.',
    share: 'مشاركة',
    shareFailed: 'تعذّرت مشاركة السجل. أعد المحاولة.',
    clear: 'مسح',
    clearTitle: 'هل تريد مسح سجل الأعطال؟',
    clearMessage: 'لا يمكن استعادة ما فيه. يبقى تقدّمك وإعداداتك دون تغيير.',
    clearConfirm: 'امسح السجل',
  },
});
