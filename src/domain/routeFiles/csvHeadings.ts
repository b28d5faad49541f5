import { normalizeSearchText } from '../text/findTextMatches';

// The English, Arabic and Danish vocabulary of passage plans. Each pattern matches the output of
// `normalizeHeading`, in which ø is o, ة is ه, ئ is ي and every alef is ا.

/** Returns lower-case words without punctuation or digits. */
export function normalizeHeading(cell: string): string {
  return normalizeSearchText(cell.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-zæ\u0621-\u064a]+/g, ' ')
    .trim();
}

/** Before a definite noun, عرض and طول mean its width and length. */
export const AXIS_HEADINGS = {
  lat: /^(?:(?:wpt?|waypoint|pos|position|gps) )?(?:lat|latitude|bredde(?:grad)?|(?:خط|دائره) (?:ال)?عرض|(?:ال)?عرض(?! ال(?!جغرافي)))(?: |$)/,
  lon: /^(?:(?:wpt?|waypoint|pos|position|gps) )?(?:long?(?! name)|lng|longitude|længde(?:grad)?|خط (?:ال)?طول|(?:ال)?طول(?! ال(?!جغرافي)))(?: (?!nm|sm|km|somil|(?:بال)?ميل)|$)/,
};
export const HEMISPHERE_HEADINGS = { lat: /^n ?s$/, lon: /^(?:e ?w|o ?v)$/ };
/** Does not name the axis, and could also head a course or a wind direction. */
export const DIRECTION_HEADING = /^(?:hemi?|hemisphere|dir|direction|(?:ال)?اتجاه|نصف الكره)$/;
export const SUBDIVISION_HEADING =
  /^(?:(?:dec |decimal )?(?:mins?|minutes?|minutter|secs?|seconds?|sek|sekunder)|(?:ال)?(?:دقيقه|دقايق|ثانيه|ثواني))$/;
/** Only valid after an axis, as in "Lat M". */
export const SUBDIVISION_ABBREVIATION = /^(?:mm?|ss?)$/;
export const DEGREE_WORD = /^(?:dd?|degs?|degrees?|dec|decimal|grader|(?:ال)?(?:درجه|درجات))$/;
export const POSITION_HEADING =
  /^(?:pos|position|coordinates|lat(?:itude)? (?:long?|longitude)|(?:ال)?(?:موقع|احداثيات))$/;
export const ROUTE_NAME_HEADING = /^(?:route name|اسم (?:المسار|الرحله))$/;
/** In order of preference. */
export const NAME_HEADINGS = [
  /^(?:(?:wpt?|way ?point|point) ?)?(?:name|navn)$|^(?:ال)?اسم(?: النقطه| نقطه المسار)?$/,
  /^(?:way ?points?|point|label|title|location|place|port|sted|(?:ال)?نقطه(?: (?:ال)?مسار)?|الميناء)$/,
  /^(?:wpt?|ident|desc|description|الوصف)$/,
];
export const TOTAL_LABEL = /^(?:(?:grand |sub ?)?totals?|sum|i alt|(?:ال)?(?:مجموع|اجمالي))(?: |$)/;
export const SIGNATURE_LABEL =
  /^(?:(?:prepared|checked|approved) by|signed|signature|(?:udarbejdet|godkendt) af|اعداد|اعتماد|(?:ال)?توقيع)(?: |$)/;
/** The whole label of a summary row. "Total ABK" is the name of a place. */
export const SUMMARY_LABEL =
  /^(?:(?:grand |sub ?|route |voyage |passage )?totals?(?: (?:distance|dist|miles|nm|time|hours|legs?|route|voyage|passage))*|sum|average|i alt|(?:ال)?(?:مجموع|اجمالي|متوسط)(?: الكلي| العام| المسافه)?)$/;
export const SPEED_HEADING =
  /^(?:(?:plan(?:ned)?|leg) )?(?:speed|spd|sog|fart|(?:ال)?سرعه)(?: (?:in )?(?:kn|kts?|knots?|knob|(?:بال)?عقده?|km ?h|kph|كم س))?$/;
export const KILOMETRES_PER_HOUR_SUFFIX = / (?:km ?h|kph|كم س)$/;
export const STAY_HEADING =
  /^(?:stay|stop|ophold|(?:مده )?(?:ال)?توقف) (?:h|hrs?|hours|timer|ساعه|بالساعات)$/;
