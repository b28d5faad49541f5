import { defineMessages } from '../defineMessages';

export const routeFilesMessages = defineMessages({
  en: {
    failed: 'Nothing was imported',
    check: 'Check the imported route',
    reading: 'Reading the file…',
    'choice.title': 'Choose a route',
    'choice.gaps':
      'The track has a long gap. Import one part, or join them all with straight legs.',
    'choice.unnamed': 'Route {{number}}',
    'choice.part': 'Part {{number}}',
    'choice.joined': 'All parts joined',
    'choice.invalid': 'Cannot be imported. Tap to see why.',
    'choice.more': 'Show more',
    'location.row': 'Row {{number}}',
    'location.line': 'Line {{number}}',
    'location.waypoint': 'Waypoint {{number}}',
    // On iOS, reading a file in a Windows code page can fail instead of giving `not_utf8`.
    'error.unreadable':
      'The file could not be read. Try again, or save it as GPX, RTZ or “CSV UTF-8”.',
    'error.too_large': 'The file is larger than {{maxMegabytes}} MB.',
    'error.too_many_waypoints':
      'The file has more than {{maxWaypointCount}} waypoints. Split or simplify the route.',
    'error.not_utf8':
      'The file is not UTF-8 text. In Excel, use Save As and choose “CSV UTF-8”. In Notepad, use Save As and set Encoding to UTF-8.',
    'error.unknown_format':
      'Choose an RTZ, RTZP, GPX, KML or KMZ route, or a CSV file with columns headed Latitude and Longitude.',
    'error.no_waypoints': 'The file has no waypoints.',
    'error.multiple_routes': 'The file holds several routes or tracks.',
    'error.no_route_in_archive':
      'The file holds no RTZ or KML route. If it is an Excel workbook, save it as “CSV UTF-8”.',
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
    'warning.assumed_column_order':
      'The file has no headings, so latitude was read first and longitude second.',
    'warning.assumed_leg_rows':
      'Each row’s speed and sailing were applied to the leg that ends at its waypoint.',
    'warning.parenthesized_negatives':
      'Coordinates in parentheses were read as negative: south or west.',
    'warning.skipped_total': 'A row of totals was skipped.',
    'warning.joined_segments': 'The track’s segments were joined with straight legs.',
    'warning.ignored_schedule': 'Speeds or stays that are invalid or out of range were left out.',
    'warning.shortened_names': 'Names longer than {{maxNameLength}} characters were shortened.',
  },
  ar: {
    failed: 'لم يُستورد شيء',
    check: 'راجع المسار المستورد',
    reading: 'جارٍ قراءة الملف…',
    'choice.title': 'اختر مسارًا',
    'choice.gaps':
      'في المسار المسجَّل انقطاع طويل. استورد جزءًا واحدًا، أو صِل الأجزاء كلها بمراحل مستقيمة.',
    'choice.unnamed': 'المسار {{number}}',
    'choice.part': 'الجزء {{number}}',
    'choice.joined': 'كل الأجزاء موصولة',
    'choice.invalid': 'يتعذّر استيراده. المسه لمعرفة السبب.',
    'choice.more': 'عرض المزيد',
    'location.row': 'الصف {{number}}',
    'location.line': 'السطر {{number}}',
    'location.waypoint': 'نقطة المسار {{number}}',
    'error.unreadable': 'تعذّرت قراءة الملف. حاول مرة أخرى، أو احفظه بصيغة GPX أو RTZ أو CSV UTF-8.',
    'error.too_large': 'حجم الملف أكبر من {{maxMegabytes}} ميغابايت.',
    'error.too_many_waypoints':
      'في الملف أكثر من {{maxWaypointCount}} نقطة مسار. قسِّم المسار أو بسِّطه.',
    'error.not_utf8':
      'الملف ليس نصًا بترميز UTF-8. في Excel اختر «حفظ باسم» ثم النوع CSV UTF-8، وفي المفكرة اختر «حفظ باسم» واجعل الترميز UTF-8.',
    'error.unknown_format':
      'اختر مسارًا بصيغة RTZ أو RTZP أو GPX أو KML أو KMZ، أو ملف CSV فيه عمودان بعنوان «خط العرض» و«خط الطول».',
    'error.no_waypoints': 'لا توجد نقاط مسار في الملف.',
    'error.multiple_routes': 'في الملف عدة مسارات.',
    'error.no_route_in_archive':
      'لا يحتوي الملف على مسار بصيغة RTZ أو KML. إن كان مصنّف Excel فاحفظه بصيغة CSV UTF-8.',
    'error.malformed': 'الملف تالف أو غير مكتمل. صدِّره من جديد.',
    'error.separate_hemisphere': 'اكتب N أو S، وE أو W، في خلية الإحداثي نفسها.',
    'error.separate_minutes':
      'يبدو أن الدقائق في عمودين مستقلين. اجعل عنوانيهما «خط العرض دقائق» و«خط الطول دقائق».',
    'error.incomplete_position': 'هذا الموقع ناقص. راجع الدرجات والدقائق وحرفَي الجهة.',
    'error.multiple_positions': 'في هذا الصف موقعان مختلفان. خصِّص لكل نقطة مسار صفًا مستقلًا.',
    'error.entity_declaration':
      'في الملف تعريفات كيانات XML لا تُستخدم في المسارات. صدِّره من جديد بصيغة GPX أو RTZ.',
    'error.extra_cells': 'في هذا الصف خلايا زائدة. ضع بين علامتَي اقتباس كل اسم أو رقم فيه فاصلة.',
    'warning.assumed_column_order': 'لا عناوين للأعمدة في الملف، فقُرئ خط العرض أولًا ثم خط الطول.',
    'warning.assumed_leg_rows': 'طُبّقت سرعة كل صف ونوع إبحاره على المرحلة التي تنتهي عند نقطته.',
    'warning.parenthesized_negatives': 'قُرئت الإحداثيات التي بين قوسين سالبةً، أي جنوبًا أو غربًا.',
    'warning.skipped_total': 'تم تخطي صف المجاميع.',
    'warning.joined_segments': 'وُصلت أجزاء المسار المسجَّل بمراحل مستقيمة.',
    'warning.ignored_schedule': 'أُهملت السرعات ومدد التوقف غير الصالحة أو الخارجة عن النطاق.',
    'warning.shortened_names': 'اختُصرت الأسماء التي تزيد على {{maxNameLength}} حرفًا.',
  },
});
