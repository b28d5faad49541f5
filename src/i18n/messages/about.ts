import { defineMessages } from '../defineMessages';

export const aboutMessages = defineMessages({
  en: {
    title: 'About Rubban',
    subtitle: 'Privacy, credits and licences',
    version: 'Version {{version}}',
    tagline: 'Arabic for a ship’s master. Free, for every cadet.',
    'privacy.title': 'Privacy',
    'privacy.text':
      'No account, adverts, tracking or analytics. Your progress, bookmarks and passages stay on this phone.',
    'sent.title': 'What is sent online',
    'sent.text': 'Online features contact only the Rubban server, which logs none of this.',
    'sent.challenge.title': 'Group challenge',
    'sent.challenge.text':
      'Your nickname, your answers and a random code made for that challenge. The host keeps the nicknames and answers on their phone.',
    'sent.instructor.title': 'Instructor',
    'sent.instructor.text':
      'Your question, which the server passes to the AI model that its operator chose.',
    'sent.weather.title': 'Weather',
    'sent.weather.text': 'Positions rounded to 0.1°, also when you open the Tools tab.',
    'sent.radar.title': 'Radar',
    'sent.radar.text': 'The area around you, in whole degrees.',
    'content.title': 'The content is model-written',
    'content.text':
      'AI models wrote the study wording, explanations, questions, books and Arabic, and checked them against published references. No maritime authority or examiner has reviewed them. Where they differ from the official text or your instructor, those come first.',
    'purpose.title': 'Not for navigation',
    'purpose.text':
      'The tools are aids for study and for cross-checking. They do not replace official charts, publications, approved equipment or a proper look-out.',
    credits: 'Credits',
    'credit.rules.title': 'Collision rules',
    'credit.rules.text':
      'The study wording follows the International Regulations for Preventing Collisions at Sea, 1972, as amended (International Maritime Organization). The UK publishes the official text in Merchant Shipping Notice 1781.',
    'credit.arabic.title': 'Arabic terms',
    'credit.arabic.text':
      'Core terms draw on the Arabic texts of Qatar’s Al Meezan legal portal and the Saudi Transport General Authority. The other terms are model-chosen.',
    'credit.signals.title': 'Flags and buoyage',
    'credit.signals.text':
      'Flags follow the International Code of Signals (US National Geospatial-Intelligence Agency, Pub. 102). Marks follow the IALA Maritime Buoyage System, as described by the Open Seamanship project and the British Sub-Aqua Club.',
    'credit.tides.title': 'Tide constants',
    'credit.celestial.title': 'Sun, Moon and stars',
    'credit.celestial.text':
      'Computed with Astronomy Engine. Star positions are from the Hipparcos catalogue (ESA), as tabulated in PyEphem. Results were compared with US Naval Observatory values.',
    'credit.vhf.title': 'VHF channels',
    'credit.vhf.text':
      "From port authorities' notices, htool/vhfinfo (Apache-2.0) and GerardP515/Global-VTS. Each entry names its source.",
    'credit.map.title': 'Map and live data',
    'credit.map.text':
      'Coastlines © OpenStreetMap contributors, under the Open Database Licence, through the geo-maps project. Small islands are placed from GSHHG (Wessel and Smith). Weather, vessel, satellite and jamming data are credited on their own screens. Jamming levels follow the formula of gpsjam.org, and AIS decoding follows the GPSD documentation.',
    'credit.design.title': 'Design',
    'credit.design.text':
      'The layout grows from AISight, an open-source vessel monitor by NinaDang97 and contributors.',
    licences: 'Licences',
    licencesSubtitle: 'Open-source software and fonts',
  },
  ar: {
    title: 'عن ربّان',
    subtitle: 'الخصوصية والمصادر والتراخيص',
    version: 'الإصدار {{version}}',
    tagline: 'مجاني، لكل طالب بحري.',
    'privacy.title': 'الخصوصية',
    'privacy.text':
      'لا حساب ولا إعلانات ولا تتبّع ولا تحليلات. يبقى تقدّمك ومحفوظاتك ورحلاتك على هذا الهاتف.',
    'sent.title': 'ما يُرسل عبر الإنترنت',
    'sent.text': 'لا تتصل هذه الميزات إلا بخادم ربّان، ولا يدوّن الخادم شيئًا من ذلك في سجلاته.',
    'sent.challenge.title': 'التحدي الجماعي',
    'sent.challenge.text':
      'اسمك المستعار وإجاباتك ورمز عشوائي خاص بذلك التحدي. ويحتفظ المضيف بالأسماء المستعارة والإجابات على هاتفه.',
    'sent.instructor.title': 'المدرّب',
    'sent.instructor.text': 'سؤالك، ويمرّره الخادم إلى نموذج الذكاء الاصطناعي الذي اختاره مشغّله.',
    'sent.weather.title': 'الطقس',
    'sent.weather.text': 'مواقع مقرّبة إلى 0.1°، وتُرسل أيضًا عند فتح تبويب الأدوات.',
    'sent.radar.title': 'الرادار',
    'sent.radar.text': 'المنطقة المحيطة بك، مقرّبة إلى درجات كاملة.',
    'content.title': 'المحتوى مكتوب بنموذج ذكاء اصطناعي',
    'content.text':
      'كتبت نماذج ذكاء اصطناعي الصياغة الدراسية والشروح والأسئلة والكتب والنص العربي، وراجعتها على مراجع منشورة. لم تراجعها أي سلطة بحرية ولا أي ممتحن. وعند الاختلاف يُقدَّم النص الرسمي وما يقوله مدرّسك.',
    'purpose.title': 'ليس للملاحة',
    'purpose.text':
      'الأدوات وسائل مساعدة للدراسة والتحقق، ولا تغني عن الخرائط والمنشورات الرسمية والأجهزة المعتمدة والمراقبة السليمة.',
    credits: 'المصادر',
    'credit.rules.title': 'قواعد منع التصادم',
    'credit.rules.text':
      'تتبع الصياغة الدراسية اللوائح الدولية لمنع التصادم في البحار لعام 1972 بصيغتها المعدّلة (المنظمة البحرية الدولية). تنشر المملكة المتحدة النص الرسمي في الإشعار MSN 1781.',
    'credit.arabic.title': 'المصطلحات العربية',
    'credit.arabic.text':
      'تستند المصطلحات الأساسية إلى النصوص العربية في بوابة الميزان القانونية القطرية والهيئة العامة للنقل السعودية، وبقية المصطلحات من اختيار النموذج.',
    'credit.signals.title': 'الأعلام والعوامات',
    'credit.signals.text':
      'تتبع الأعلام المدونة الدولية للإشارات (المنشور 102 للوكالة الأمريكية NGA). وتتبع العلامات نظام العوامات البحرية IALA كما يصفه مشروع Open Seamanship ونادي الغوص البريطاني BSAC.',
    'credit.tides.title': 'ثوابت المد والجزر',
    'credit.celestial.title': 'الشمس والقمر والنجوم',
    'credit.celestial.text':
      'الحسابات بمكتبة Astronomy Engine. مواقع النجوم من فهرس Hipparcos لوكالة الفضاء الأوروبية كما وردت في PyEphem، وقورنت النتائج بقيم المرصد البحري الأمريكي.',
    'credit.vhf.title': 'قنوات VHF',
    'credit.vhf.text':
      'من إعلانات سلطات الموانئ، ومن htool/vhfinfo (Apache-2.0) ومن GerardP515/Global-VTS. يذكر كل مدخل مصدره.',
    'credit.map.title': 'الخريطة والبيانات المباشرة',
    'credit.map.text':
      'خطوط السواحل © مساهمو OpenStreetMap بترخيص ODbL، عبر مشروع geo-maps. مواقع الجزر الصغيرة من GSHHG (ويسل وسميث). تُذكر مصادر بيانات الطقس والسفن والأقمار والتشويش في شاشاتها. تتبع مستويات التشويش معادلة gpsjam.org، ويتبع فك رسائل AIS وثائق GPSD.',
    'credit.design.title': 'التصميم',
    'credit.design.text':
      'التخطيط مستوحى من AISight، وهو تطبيق مفتوح المصدر لمراقبة السفن من إعداد NinaDang97 ومساهمين آخرين.',
    licences: 'التراخيص',
    licencesSubtitle: 'البرمجيات والخطوط مفتوحة المصدر',
  },
});
