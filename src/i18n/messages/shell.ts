import { defineMessages } from '../defineMessages';

export const shellMessages = defineMessages({
  en: {
    'tab.StudyTab': 'Study',
    'tab.BooksTab': 'Books',
    'tab.QuizTab': 'Quiz',
    'tab.ToolsTab': 'Tools',
    'tab.SettingsTab': 'Settings',
    'welcome.tagline': 'Pass your collision-rules exam, then take it to the bridge.',
    'welcome.learn.title': 'Learn every rule',
    'welcome.learn.text': 'Explained, drawn, and set side by side in English and Arabic.',
    'welcome.practise.title': 'Practise for the exam',
    'welcome.practise.text': 'Mock exams, and drills that bring back what you missed.',
    'welcome.offline.title': 'Free, offline and private',
    'welcome.offline.text': 'No account, no adverts and no tracking.',
    'welcome.start': 'Start studying',
    'crash.title': 'This screen stopped working',
    'crash.message': 'Your progress and settings are safe.',
    'crash.restart': 'Back to Study',
    'launchFailure.title': 'Rubban could not start',
    'launchFailure.message':
      'Close the app and open it again. Your progress and settings are safe. If you report this, include the text below.',
    'dataKind.settings': 'settings',
    'dataKind.progress': 'study progress',
    'dataKind.bookmarks': 'bookmarks',
    'dataKind.passages': 'passages',
    'dataKind.sights': 'sights',
    'dataKind.stations': 'VHF stations',
    'dataKind.classes': 'class reports and question sets',
    'dataKind.drafts': 'form entries',
    'dataKind.anchorWatch': 'anchor watch',
    'dataKind.navigation': 'position records',
    'dataKind.cache': 'saved forecasts',
    'readFailure.title': 'Some saved data did not open: {{data}}',
    'readFailure.corrupt':
      'That part is damaged. A copy has been set aside on this phone, and everything else opened normally.',
    'readFailure.newer_version':
      'A newer version of Rubban saved it. It is untouched: update the app to open it. Until then, changes to that part are not saved.',
    'readFailure.unreadable':
      "The phone's storage could not be read. The data is untouched. Keep Rubban open: it keeps trying, and saves your changes to that part once it opens.",
    'readFailure.erase': 'Erase that part',
    'readFailure.eraseTitle': 'Erase that part?',
    'readFailure.eraseMessage':
      'Only the part of your {{data}} that did not open is erased. Everything that you see now is kept, and saving and backups work again. This cannot be undone.',
    'readFailure.eraseConfirm': 'Erase for good',
    'writeFailure.title': 'Your latest changes are not saved yet',
    'writeFailure.unwritable':
      'The phone refused to write them; its storage may be full. Free some space and keep Rubban open. It will keep trying.',
    'writeFailure.too_large':
      'One item has grown too large to store. Its earlier version is kept; shorten it to save it again.',
  },
  ar: {
    'tab.StudyTab': 'الدراسة',
    'tab.BooksTab': 'الكتب',
    'tab.QuizTab': 'الاختبارات',
    'tab.ToolsTab': 'الأدوات',
    'tab.SettingsTab': 'الإعدادات',
    'welcome.tagline': 'اجتز امتحان قواعد منع التصادم، ثم طبّق ما تعلّمته في غرفة القيادة.',
    'welcome.learn.title': 'تعلّم كل قاعدة',
    'welcome.learn.text': 'مشروحة ومرسومة، بالعربية والإنجليزية جنبًا إلى جنب.',
    'welcome.practise.title': 'تدرّب على الامتحان',
    'welcome.practise.text': 'امتحانات تجريبية وتمارين تعيد عليك ما أخطأت فيه.',
    'welcome.offline.title': 'مجاني وخاص ويعمل دون اتصال',
    'welcome.offline.text': 'بلا حساب ولا إعلانات ولا تتبّع.',
    'welcome.start': 'ابدأ الدراسة',
    'crash.title': 'توقفت هذه الشاشة عن العمل',
    'crash.message': 'تقدّمك وإعداداتك محفوظة.',
    'crash.restart': 'العودة إلى الدراسة',
    'launchFailure.title': 'تعذّر تشغيل ربّان',
    'launchFailure.message':
      'أغلق التطبيق ثم افتحه من جديد. تقدّمك وإعداداتك محفوظة. وإذا أبلغت عن المشكلة فأرفق النص التالي.',
    'dataKind.settings': 'الإعدادات',
    'dataKind.progress': 'التقدّم الدراسي',
    'dataKind.bookmarks': 'المحفوظات',
    'dataKind.passages': 'الرحلات',
    'dataKind.sights': 'الأرصاد الفلكية',
    'dataKind.stations': 'محطات VHF',
    'dataKind.classes': 'تقارير الصفوف ومجموعات الأسئلة',
    'dataKind.drafts': 'مدخلات النماذج',
    'dataKind.anchorWatch': 'مراقبة المخطاف',
    'dataKind.navigation': 'سجلات الموقع',
    'dataKind.cache': 'التوقعات المحفوظة',
    'readFailure.title': 'تعذّر فتح بعض بياناتك: {{data}}',
    'readFailure.corrupt':
      'هذا الجزء تالف. احتُفظ بنسخة منه على هذا الهاتف، وفُتح كل ما عداه كالمعتاد.',
    'readFailure.newer_version':
      'حفظه إصدار أحدث من ربّان، ولم يُمسّ. حدّث التطبيق لفتحه، وحتى ذلك الحين لن تُحفظ التغييرات على هذا الجزء.',
    'readFailure.unreadable':
      'تعذّرت قراءة ذاكرة الهاتف، ولم تُمسّ البيانات. أبقِ ربّان مفتوحًا، فهو يواصل المحاولة ويحفظ تغييراتك على هذا الجزء فور فتحه.',
    'readFailure.erase': 'مسح هذا الجزء',
    'readFailure.eraseTitle': 'هل تريد مسح الجزء الذي تعذّر فتحه؟',
    'readFailure.eraseMessage':
      'يخصّ هذا الجزء: {{data}}. يبقى كل ما تراه الآن في التطبيق، ويعود الحفظ والنسخ الاحتياطي إلى العمل. لا يمكن التراجع عن ذلك.',
    'readFailure.eraseConfirm': 'امسحه نهائيًا',
    'writeFailure.title': 'لم تُحفظ آخر تغييراتك بعد',
    'writeFailure.unwritable':
      'رفض الهاتف كتابتها، وقد تكون ذاكرته ممتلئة. أفرغ بعض المساحة وأبقِ ربّان مفتوحًا، وسيواصل المحاولة.',
    'writeFailure.too_large':
      'أصبح أحد العناصر أكبر من أن يُحفظ. نسخته السابقة باقية، فاختصره ليُحفظ من جديد.',
  },
});
