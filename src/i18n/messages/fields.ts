import { defineMessages } from '../defineMessages';

export const fieldsMessages = defineMessages({
  en: {
    'quantity.empty': 'Enter a number.',
    'quantity.not_a_number': 'Use digits only, such as 12.5.',
    'quantity.ambiguous_comma':
      'That comma could mark thousands or decimals. Leave it out, or use a point.',
    'quantity.below_min': 'Enter {{min}} or more.',
    'quantity.above_max': 'Enter {{max}} or less.',
    'quantity.not_integer': 'Enter a whole number.',
    'quantity.range': 'Enter a number between {{min}} and {{max}}.',
    'position.hint': 'Latitude, then longitude: degrees and minutes, or decimal degrees.',
    'position.echo': 'Read as {{position}}',
    'position.empty': 'Enter a position.',
    'position.unrecognized': 'Enter a latitude and a longitude, such as {{example}}.',
    'position.ambiguous': 'This can be read in two ways. Add N or S, and E or W.',
    'position.missing_hemisphere': 'Give a latitude with N or S, and a longitude with E or W.',
    'position.conflicting_hemisphere': 'Use N or S once and E or W once, with no minus sign.',
    'position.minutes_range': 'Minutes and seconds must be less than 60.',
    'position.latitude_range': 'Latitude must be between −90 and 90.',
    'position.longitude_range': 'Longitude must be between −180 and 180.',
  },
  ar: {
    'quantity.empty': 'أدخل رقمًا.',
    'quantity.not_a_number': 'استخدم الأرقام فقط، مثل 12.5.',
    'quantity.ambiguous_comma': 'قد تعني الفاصلة الآلاف أو الكسور. احذفها أو استخدم النقطة.',
    'quantity.below_min': 'أدخل {{min}} أو أكثر.',
    'quantity.above_max': 'أدخل {{max}} أو أقل.',
    'quantity.not_integer': 'أدخل عددًا صحيحًا بلا كسور.',
    'quantity.range': 'أدخل رقمًا من {{min}} إلى {{max}}.',
    'position.hint': 'خط العرض ثم خط الطول، بالدرجات والدقائق أو بالدرجات العشرية.',
    'position.echo': 'يُقرأ {{position}}',
    'position.empty': 'أدخل الموقع.',
    'position.unrecognized': 'أدخل خط العرض وخط الطول، مثل {{example}}.',
    'position.ambiguous': 'يمكن قراءة الموقع بطريقتين. أضف N أو S، ثم E أو W.',
    'position.missing_hemisphere': 'أدخل خط العرض مع N أو S، وخط الطول مع E أو W.',
    'position.conflicting_hemisphere':
      'استخدم شمال أو جنوب مرة واحدة، وشرق أو غرب مرة واحدة، دون إشارة سالب.',
    'position.minutes_range': 'يجب أن تكون الدقائق والثواني أقل من 60.',
    'position.latitude_range': 'يجب أن يكون خط العرض من −90 إلى 90.',
    'position.longitude_range': 'يجب أن يكون خط الطول من −180 إلى 180.',
  },
});
