import { defineMessages } from '../defineMessages';

export const routeFilesMessages = defineMessages({
  en: {
    failed: 'Nothing was imported',
    check: 'Check the imported route',
    'location.row': 'Row {{number}}',
    'location.line': 'Line {{number}}',
    'location.waypoint': 'Waypoint {{number}}',
    // On iOS, reading a file in a Windows code page can fail instead of giving `not_utf8`.
    'error.unreadable':
      'The file could not be read. Try again, or save it as GPX, RTZ or “CSV UTF-8”.',
    'error.too_large': 'The file is larger than {{maxMegabytes}} MB.',
    'error.too_many_waypoints':
      'The file has more than {{maxWaypointCount}} waypoints. Split or simplify the route.',
    'error.not_utf8': 'The file is not UTF-8 text. Save it as GPX, RTZ or “CSV UTF-8”.',
    'error.unknown_format':
      'Choose a GPX or RTZ route, or a CSV file with columns headed Latitude and Longitude.',
    'error.no_waypoints': 'The file has no waypoints.',
    'error.multiple_routes':
      'The file holds several routes or tracks. Export the one that you need on its own.',
    'error.malformed': 'The file is damaged or cut short. Export it again.',
    'error.separate_hemisphere': 'Put N or S, and E or W, in the same cell as their coordinate.',
    'error.separate_minutes':
      'The minutes seem to be in columns of their own. Head them “Lat min” and “Lon min”.',
    'error.incomplete_position':
      'Part of this position is missing. Check its degrees, minutes, N or S, and E or W.',
    'error.multiple_positions':
      'This row has two different positions. Give each waypoint a row of its own.',
    'error.entity_declaration':
      'The file has XML entity declarations, which routes do not use. Export it again as plain GPX or RTZ.',
    'error.extra_cells':
      'This row has too many cells. Put quotes around any name or number that contains a comma.',
    'warning.great_circle_legs':
      'The file has great-circle legs. They are drawn and measured here as rhumb lines, which follow a different track.',
    'warning.assumed_column_order':
      'The file has no headings, so latitude was read first and longitude second.',
    'warning.shortened_names': 'Names longer than {{maxNameLength}} characters were shortened.',
  },
  ar: {
    failed: 'لم يُستورد شيء',
    check: 'راجع المسار المستورد',
    'location.row': 'الصف {{number}}',
    'location.line': 'السطر {{number}}',
    'location.waypoint': 'نقطة المسار {{number}}',
    'error.unreadable': 'تعذّرت قراءة الملف. حاول مرة أخرى، أو احفظه بصيغة GPX أو RTZ أو CSV UTF-8.',
    'error.too_large': 'حجم الملف أكبر من {{maxMegabytes}} ميغابايت.',
    'error.too_many_waypoints':
      'في الملف أكثر من {{maxWaypointCount}} نقطة مسار. قسِّم المسار أو بسِّطه.',
    'error.not_utf8': 'الملف ليس نصًا بترميز UTF-8. احفظه بصيغة GPX أو RTZ أو CSV UTF-8.',
    'error.unknown_format':
      'اختر مسارًا بصيغة GPX أو RTZ، أو ملف CSV فيه عمودان بعنوان «خط العرض» و«خط الطول».',
    'error.no_waypoints': 'لا توجد نقاط مسار في الملف.',
    'error.multiple_routes': 'في الملف عدة مسارات. صدِّر المسار الذي تحتاج إليه وحده.',
    'error.malformed': 'الملف تالف أو غير مكتمل. صدِّره من جديد.',
    'error.separate_hemisphere': 'اكتب N أو S، وE أو W، في خلية الإحداثي نفسها.',
    'error.separate_minutes':
      'يبدو أن الدقائق في عمودين مستقلين. اجعل عنوانيهما «خط العرض دقائق» و«خط الطول دقائق».',
    'error.incomplete_position': 'هذا الموقع ناقص. راجع الدرجات والدقائق وحرفَي الجهة.',
    'error.multiple_positions': 'في هذا الصف موقعان مختلفان. خصِّص لكل نقطة مسار صفًا مستقلًا.',
    'error.entity_declaration':
      'في الملف تعريفات كيانات XML لا تُستخدم في المسارات. صدِّره من جديد بصيغة GPX أو RTZ.',
    'error.extra_cells': 'في هذا الصف خلايا زائدة. ضع بين علامتَي اقتباس كل اسم أو رقم فيه فاصلة.',
    'warning.great_circle_legs':
      'في الملف مراحل على دائرة عظمى، وهي تُرسم وتُقاس هنا خطوطَ سير ثابتة تسلك مسارًا مختلفًا.',
    'warning.assumed_column_order': 'لا عناوين للأعمدة في الملف، فقُرئ خط العرض أولًا ثم خط الطول.',
    'warning.shortened_names': 'اختُصرت الأسماء التي تزيد على {{maxNameLength}} حرفًا.',
  },
});
