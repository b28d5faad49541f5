import { defineMessages } from '../defineMessages';

export const backupMessages = defineMessages({
  en: {
    export: 'Export a backup',
    exportSubtitle:
      'One file with your progress, bookmarks, passages, sights, VHF stations and settings',
    restore: 'Restore from a backup',
    restoreSubtitle: 'From this phone or another',
    working: 'Working',
    confirmTitle: 'Replace the data on this phone?',
    confirmMessage:
      'This backup was made on {{date}} at {{time}}. It replaces your progress, bookmarks, passages, sights, VHF stations and settings, and that cannot be undone.',
    confirm: 'Replace my data',
    restored: 'Your backup has been restored',
    notExported: 'No backup was made',
    notRestored: 'Not restored. Your data is unchanged',
    'error.not_backup':
      'This file is not a Rubban backup. Choose a file made with “Export a backup”.',
    'error.corrupt':
      'This backup is damaged or incomplete. Copy it to this phone again, or export a new one.',
    'error.newer_version':
      'This backup was made by a newer version of Rubban. Update the app, then try again.',
    'error.too_large': 'This file is larger than {{megabytes}} MB, the limit for a backup.',
    'error.unreadable':
      'The file could not be opened. If it is in cloud storage, download it first.',
    'error.restore_failed':
      'The backup could not be saved on this phone. Free some space, then try again.',
    'error.export_incomplete':
      'Some saved data did not open, so the backup would be incomplete. See the message at the top of the screen, then try again.',
    'error.export_too_large':
      'One item is too large to store, or your data exceeds {{megabytes}} MB, so the backup could not be restored.',
    'error.export_failed':
      'The file could not be written or shared. Free some space, then try again.',
  },
  ar: {
    export: 'تصدير نسخة احتياطية',
    exportSubtitle: 'ملف واحد فيه تقدّمك ومحفوظاتك ورحلاتك وأرصادك ومحطاتك اللاسلكية وإعداداتك',
    restore: 'الاستعادة من نسخة احتياطية',
    restoreSubtitle: 'من هذا الهاتف أو من هاتف آخر',
    working: 'جارٍ التنفيذ',
    confirmTitle: 'هل تريد استبدال بيانات هذا الهاتف؟',
    confirmMessage:
      'أُنشئت هذه النسخة في {{date}} الساعة {{time}}. ستحلّ محل تقدّمك ومحفوظاتك ورحلاتك وأرصادك ومحطاتك اللاسلكية وإعداداتك، ولا يمكن التراجع عن ذلك.',
    confirm: 'استبدل بياناتي',
    restored: 'تمت استعادة نسختك الاحتياطية',
    notExported: 'لم تُنشأ نسخة احتياطية',
    notRestored: 'لم تتم الاستعادة، وبياناتك كما هي',
    'error.not_backup':
      'هذا الملف ليس نسخة احتياطية من ربّان. اختر ملفًا أُنشئ عبر «تصدير نسخة احتياطية».',
    'error.corrupt':
      'هذه النسخة تالفة أو ناقصة. انسخها إلى هذا الهاتف مرة أخرى، أو صدّر نسخة جديدة.',
    'error.newer_version': 'أُنشئت هذه النسخة بإصدار أحدث من ربّان. حدّث التطبيق ثم أعد المحاولة.',
    'error.too_large':
      'حجم هذا الملف أكبر من {{megabytes}} ميغابايت، وهو الحد الأقصى للنسخة الاحتياطية.',
    'error.unreadable': 'تعذّر فتح الملف. إن كان في تخزين سحابي فنزّله أولًا.',
    'error.restore_failed': 'تعذّر حفظ النسخة على هذا الهاتف. أفرغ بعض المساحة ثم أعد المحاولة.',
    'error.export_incomplete':
      'تعذّر فتح بعض البيانات المحفوظة، فلن تكون النسخة كاملة. اقرأ الرسالة في أعلى الشاشة ثم أعد المحاولة.',
    'error.export_too_large':
      'أحد العناصر أكبر من أن يُحفظ، أو أن بياناتك تتجاوز {{megabytes}} ميغابايت، فلن تمكن استعادة النسخة.',
    'error.export_failed': 'تعذّرت كتابة الملف أو مشاركته. أفرغ بعض المساحة ثم أعد المحاولة.',
  },
});
