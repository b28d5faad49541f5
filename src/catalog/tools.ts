/** What the search knows of each tool. An `id` is the name of the tool's route. */
export const SEARCHABLE_TOOLS = [
  {
    id: 'Radar',
    nameEn: 'GPS radar',
    nameAr: 'رادار GPS',
    summaryEn: 'AIS targets around your ship, with their range, bearing, CPA and TCPA.',
    summaryAr: 'أهداف AIS حول سفينتك، مع المدى والاتجاه وأقرب نقطة اقتراب.',
  },
  {
    id: 'AnchorWatch',
    nameEn: 'Anchor watch',
    nameAr: 'مراقبة المخطاف',
    summaryEn: 'An anchor alarm that sounds if the ship drags out of her swinging circle.',
    summaryAr: 'إنذار ينطلق إذا جرّت السفينة مخطافها وخرجت من دائرة الدوران.',
  },
  {
    id: 'SatelliteScan',
    nameEn: 'GNSS scan',
    nameAr: 'مسح أقمار GNSS',
    summaryEn: 'The GPS and other satellites in your sky, and their signal strength.',
    summaryAr: 'أقمار GPS وغيرها في سمائك، وقوة إشاراتها.',
  },
  {
    id: 'PassageList',
    nameEn: 'Voyage planner',
    nameAr: 'مخطِّط الرحلة',
    summaryEn: 'A passage plan: the route, its waypoints, courses, distances and ETA.',
    summaryAr: 'خطة الرحلة: المسار ونقاطه وخطوط السير والمسافات ووقت الوصول.',
  },
  {
    id: 'TidePorts',
    nameEn: 'Tide ports',
    nameAr: 'موانئ المد والجزر',
    summaryEn: 'Tide tables and curves, with high and low water by port.',
    summaryAr: 'جداول المد والجزر ومنحنياته لكل ميناء.',
  },
  {
    id: 'SunAndMoon',
    nameEn: 'Sun & Moon',
    nameAr: 'الشمس والقمر',
    summaryEn: 'Sunrise, sunset, twilight, moon phase, star sights and the almanac.',
    summaryAr: 'الشروق والغروب والشفق وأطوار القمر ورصد النجوم والتقويم الملاحي.',
  },
  {
    id: 'WindMap',
    nameEn: 'Wind map',
    nameAr: 'خريطة الرياح',
    summaryEn: 'The weather forecast on a map.',
    summaryAr: 'توقعات الطقس على الخريطة.',
  },
  {
    id: 'SeaState',
    nameEn: 'Weather',
    nameAr: 'الطقس',
    summaryEn:
      'The forecast: wind force and sea state, on the Beaufort scale and the Douglas scale.',
    summaryAr: 'توقعات قوة الرياح وحالة البحر على مقياس بوفورت ومقياس دوغلاس.',
  },
  {
    id: 'MorseTrainer',
    nameEn: 'Morse trainer',
    nameAr: 'مدرّب مورس',
    summaryEn: 'Encode and decode Morse code, by sound or with the Morse lamp.',
    summaryAr: 'ترميز شفرة مورس وفكّها، بالصوت أو مع مصباح مورس.',
  },
  {
    id: 'Converter',
    nameEn: 'Converter',
    nameAr: 'محوّل الوحدات',
    summaryEn: 'Convert units of speed, distance, depth and pressure, such as knots and fathoms.',
    summaryAr: 'تحويل وحدات السرعة والمسافة والعمق والضغط، مثل العقدة والقامة.',
  },
] as const;
