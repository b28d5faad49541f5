import { defineMessages } from '../defineMessages';

export const tideSourcesMessages = defineMessages({
  en: {
    title: 'About this prediction',
    'datum.LAT': 'LAT: lowest astronomical tide',
    'datum.MLLW': 'MLLW: mean lower low water',
    'datum.MSL': 'MSL: mean sea level',
    'datum.computed': 'Computed from predictions. It is not the official chart datum.',
    'datum.published': 'As published by the source. Compare it with your chart’s datum.',
    'accuracy.title': 'Accuracy',
    'accuracy.crossCheck':
      'An independent set of constants differs by about {{height}} and {{minutes, minute}}.',
    'accuracy.qualityWarning': 'The source reports possible faults in this gauge’s record.',
    'accuracy.weather':
      'Wind and air pressure move the real level. This is not an official tide table.',
    'kind.TICON-4': 'From a tide gauge',
    'kind.NOAA': 'From NOAA’s tide gauge',
    'kind.EOT20': 'From an ocean model, not a gauge',
    'kind.DMI': 'Fitted to official predictions',
    'credit.TICON-4':
      'TICON-4: Hart-Davis, Dettmering and Seitz (2025), SEANOE, doi:10.17882/109129, as modified by the Neaps tide database. CC BY 4.0. Seven minor phases were converted and three minor terms omitted.',
    'credit.EOT20':
      'EOT20: Hart-Davis et al. (2021), DGFI-TUM, SEANOE, doi:10.17882/79489. CC BY 4.0. Taken at the nearest coastal grid point and rounded, with the SA phase converted.',
    'credit.DMI':
      'Danish Meteorological Institute, dmi.dk. CC BY 4.0. The Slackwater database fitted these constants to its predictions.',
    'credit.NOAA':
      'NOAA CO-OPS, through the Neaps tide database. Public domain. The M3 phase was converted.',
  },
  ar: {
    title: 'عن هذا التنبؤ',
    'datum.LAT': 'LAT: أدنى جزر فلكي',
    'datum.MLLW': 'MLLW: متوسط أدنى الجزرين',
    'datum.MSL': 'MSL: متوسط سطح البحر',
    'datum.computed': 'محسوب من التنبؤات، وليس مستوى إسناد الخريطة الرسمي.',
    'datum.published': 'كما نشره المصدر. قارنه بمستوى إسناد خريطتك.',
    'accuracy.title': 'الدقة',
    'accuracy.crossCheck': 'تختلف نتائج مجموعة ثوابت مستقلة بنحو {{height}} و{{minutes, minute}}.',
    'accuracy.qualityWarning': 'يشير المصدر إلى أخطاء محتملة في سجل هذا المقياس.',
    'accuracy.weather': 'تغيّر الرياح والضغط الجوي المستوى الفعلي. وهذا ليس جدول مد وجزر رسميًا.',
    'kind.TICON-4': 'من مقياس للمد والجزر',
    'kind.NOAA': 'من مقياس NOAA للمد والجزر',
    'kind.EOT20': 'من نموذج للمحيطات، لا من مقياس',
    'kind.DMI': 'مستخلص من تنبؤات رسمية',
    'credit.TICON-4':
      'بيانات TICON-4 من إعداد Hart-Davis, Dettmering, Seitz (2025)، نشرتها SEANOE بالمعرّف doi:10.17882/109129، بتعديلات قاعدة بيانات Neaps. الترخيص CC BY 4.0. حُوِّلت سبعة أطوار ثانوية وحُذفت ثلاثة حدود ثانوية.',
    'credit.EOT20':
      'نموذج EOT20 من إعداد Hart-Davis وآخرين (2021) في DGFI-TUM، نشرته SEANOE بالمعرّف doi:10.17882/79489. الترخيص CC BY 4.0. أُخذت القيم من أقرب نقطة ساحلية في الشبكة وقُرِّبت، وحُوِّل طور SA.',
    'credit.DMI':
      'المعهد الدنماركي للأرصاد الجوية، dmi.dk. الترخيص CC BY 4.0. استخلصت قاعدة بيانات Slackwater هذه الثوابت من تنبؤاته.',
    'credit.NOAA': 'بيانات NOAA CO-OPS عبر قاعدة بيانات Neaps. ملكية عامة. حُوِّل طور M3.',
  },
});
