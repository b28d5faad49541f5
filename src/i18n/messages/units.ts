import type { Language } from '../../domain/language';
import type { Unit } from '../../domain/units/convertUnits';
import { defineMessages } from '../defineMessages';

export const unitsMessages = defineMessages({
  en: {
    title: 'Units',
    'quantity.speed': 'Speed',
    'quantity.distance': 'Distance',
    'quantity.depth': 'Depth and height',
    'quantity.pressure': 'Pressure',
    'name.kn': 'Knots',
    'name.kmh': 'Kilometres an hour',
    'name.mps': 'Metres a second',
    'name.mph': 'Miles an hour',
    'name.nm': 'Nautical miles',
    'name.cable': 'Cables',
    'name.km': 'Kilometres',
    'name.mi': 'Statute miles',
    'name.m': 'Metres',
    'name.shackle': 'Shackles',
    'name.ft': 'Feet',
    'name.fathom': 'Fathoms',
    'name.hpa': 'Hectopascals (millibars)',
    'name.inhg': 'Inches of mercury',
    'name.mmhg': 'Millimetres of mercury',
    'symbol.kn': 'kn',
    'symbol.kmh': 'km/h',
    'symbol.mps': 'm/s',
    'symbol.mph': 'mph',
    'symbol.nm': 'NM',
    'symbol.cable': 'cables',
    'symbol.km': 'km',
    'symbol.mi': 'mi',
    'symbol.m': 'm',
    'symbol.shackle': 'shackles',
    'symbol.ft': 'ft',
    'symbol.fathom': 'fm',
    'symbol.hpa': 'hPa',
    'symbol.inhg': 'inHg',
    'symbol.mmhg': 'mmHg',
    'symbol.mile': 'NM',
    'symbol.second': 's',
    'symbol.minute': 'min',
    'symbol.hour': 'h',
    'symbol.day': 'days',
    'symbol.month': 'months',
  },
  ar: {
    title: 'الوحدات',
    'quantity.speed': 'السرعة',
    'quantity.distance': 'المسافة',
    'quantity.depth': 'العمق والارتفاع',
    'quantity.pressure': 'الضغط',
    'name.kn': 'عقدة',
    'name.kmh': 'كيلومتر في الساعة',
    'name.mps': 'متر في الثانية',
    'name.mph': 'ميل في الساعة',
    'name.nm': 'ميل بحري',
    'name.cable': 'كابل',
    'name.km': 'كيلومتر',
    'name.mi': 'ميل بري',
    'name.m': 'متر',
    'name.shackle': 'وصلة سلسلة',
    'name.ft': 'قدم',
    'name.fathom': 'قامة',
    'name.hpa': 'هكتوباسكال (مليبار)',
    'name.inhg': 'بوصة زئبق',
    'name.mmhg': 'مليمتر زئبق',
    'symbol.kn': 'عقدة',
    'symbol.kmh': 'كم/س',
    'symbol.mps': 'م/ث',
    'symbol.mph': 'ميل/س',
    'symbol.nm': 'ميل بحري',
    'symbol.cable': 'كابل',
    'symbol.km': 'كم',
    'symbol.mi': 'ميل بري',
    'symbol.m': 'م',
    'symbol.shackle': 'وصلة',
    'symbol.ft': 'قدم',
    'symbol.fathom': 'قامة',
    'symbol.hpa': 'hPa',
    'symbol.inhg': 'inHg',
    'symbol.mmhg': 'mmHg',
    // The nautical mile on a radar or a plot, where no other mile is possible.
    'symbol.mile': 'ميل',
    'symbol.second': 'ثانية',
    'symbol.minute': 'دقيقة',
    'symbol.hour': 'ساعة',
    'symbol.day': 'يوم',
    'symbol.month': 'شهر',
  },
});

export type TimeUnit = 'second' | 'minute' | 'hour' | 'day' | 'month';
export type SymbolName = Unit | TimeUnit | 'mile';

type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>>;

/** The forms that differ from `symbol.<name>` after a whole number. */
export const INFLECTED_SYMBOLS: Record<Language, Partial<Record<SymbolName, PluralForms>>> = {
  en: {
    cable: { one: 'cable' },
    shackle: { one: 'shackle' },
    day: { one: 'day' },
    month: { one: 'month' },
  },
  ar: {
    kn: { few: 'عُقد' },
    nm: { few: 'أميال بحرية', many: 'ميلًا بحريًا' },
    mile: { few: 'أميال', many: 'ميلًا' },
    mi: { few: 'أميال برية', many: 'ميلًا بريًا' },
    cable: { few: 'كابلات', many: 'كابلًا' },
    shackle: { few: 'وصلات' },
    ft: { few: 'أقدام', many: 'قدمًا' },
    fathom: { few: 'قامات' },
    second: { few: 'ثوانٍ' },
    minute: { few: 'دقائق' },
    hour: { few: 'ساعات' },
    day: { few: 'أيام', many: 'يومًا' },
    month: { few: 'أشهر', many: 'شهرًا' },
  },
};

/** Arabic takes the genitive after a preposition or a noun: «قبل ساعتين», but «ساعتان» alone. */
export type GrammaticalCase = 'nominative' | 'genitive';

/** Two of a unit is stated by its dual, without the number. An abbreviation has none. */
export const ARABIC_DUALS: Partial<Record<SymbolName, Record<GrammaticalCase, string>>> = {
  kn: { nominative: 'عقدتان', genitive: 'عقدتين' },
  nm: { nominative: 'ميلان بحريان', genitive: 'ميلين بحريين' },
  mile: { nominative: 'ميلان', genitive: 'ميلين' },
  second: { nominative: 'ثانيتان', genitive: 'ثانيتين' },
  minute: { nominative: 'دقيقتان', genitive: 'دقيقتين' },
  hour: { nominative: 'ساعتان', genitive: 'ساعتين' },
  day: { nominative: 'يومان', genitive: 'يومين' },
  month: { nominative: 'شهران', genitive: 'شهرين' },
};
