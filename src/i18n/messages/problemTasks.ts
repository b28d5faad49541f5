import { defineMessages } from '../defineMessages';

export const problemTasksMessages = defineMessages({
  en: {
    transit: 'Two charted beacons come into line, and you take their bearing. Check the compass.',
    azimuth: 'You take the Sun’s bearing. Calculate its azimuth, and check the compass.',
    sunrise:
      'You take the bearing of the rising Sun, with its centre on the celestial horizon. Check the compass.',
    sunset:
      'You take the bearing of the setting Sun, with its centre on the celestial horizon. Check the compass.',
    estimate: 'Work up the DR and the EP for the end of this run. Give each from the fix.',
    courseToSteer: 'Find the course that makes good this track, and your speed along it.',
    setAndDrift: 'You steer a steady course between two fixes. What stream did you meet?',
    runningFix: 'You take two bearings of one light. How far off is it at the second?',
    dippingRange:
      'On a clear night, this light has just risen above the horizon. How far off is it?',
    verticalAngle:
      'You measure the angle from a lighthouse’s lantern down to the waterline. How far off is it?',
    hiddenBase:
      'A lighthouse’s foot is hidden, so you measure from its lantern down to the horizon. How far off is it? A is the corrected angle in minutes, and H the lantern’s height above your eye in metres.',
    parallelDistance: 'You sail along the parallel from A to B. Find the distance.',
    parallelLongitude: 'You sail along the parallel from A to B. Find the longitude of B.',
    planeComponents: 'Resolve this run into its difference of latitude and its departure.',
    planePosition: 'Find the position of B by plane sailing, with the mean latitude.',
    planeCourse:
      'Find the course and distance from A to B by plane sailing, with the mean latitude.',
    mercator: 'Find the course and distance from A to B by Mercator sailing.',
    greatCircle: 'Work the great circle from A to B.',
    eta: 'Find the date and zone time of your arrival.',
    tideHeight:
      'Find the height of tide. The curve gives the factor for each hour from high water.',
    tideTime:
      'When does the tide reach this height? The curve gives the factor for each hour from high water.',
    earliestCrossing: 'Find the earliest time at which you can cross the bar on this rising tide.',
    latestCrossing: 'Find the latest time at which you can cross the bar on this falling tide.',
    secondaryPort: 'Predict the tide at the secondary port. Interpolate each difference.',
    underKeel: 'How much water is under your keel?',
    overhead:
      'The bridge’s clearance is charted above HAT. By how much does your masthead clear it?',
    meridianAltitude: 'You observe the Sun on your meridian. Find your latitude.',
    intercept: 'Reduce this Sun sight from your DR position.',
  },
  ar: {
    transit: 'تطابقت منارتان مدوّنتان على الخريطة فأخذت اتجاههما. تحقق من البوصلة.',
    azimuth: 'أخذت اتجاه الشمس. احسب سمتها وتحقق من البوصلة.',
    sunrise: 'أخذت اتجاه الشمس عند شروقها ومركزها على الأفق السماوي. تحقق من البوصلة.',
    sunset: 'أخذت اتجاه الشمس عند غروبها ومركزها على الأفق السماوي. تحقق من البوصلة.',
    estimate:
      'أوجد الموقع الحسابي (DR) والموقع التقديري (EP) في نهاية الفترة، مقيسَين من الموقع المرصود.',
    courseToSteer: 'أوجد خط السير الذي يحقق هذا المسار، وسرعتك عليه.',
    setAndDrift: 'حافظت على خط سيرك بين موقعين مرصودين. ما التيار الذي أثّر فيك؟',
    runningFix: 'أخذت اتجاهين لضوء واحد. كم يبعد عند الاتجاه الثاني؟',
    dippingRange: 'ظهر هذا الضوء للتو فوق الأفق في ليلة صافية. كم يبعد؟',
    verticalAngle: 'قست الزاوية من مصباح منارة إلى خط الماء تحتها. كم تبعد؟',
    hiddenBase:
      'قاعدة المنارة محجوبة، فقست الزاوية من مصباحها إلى الأفق. كم تبعد؟ الرمز A هو الزاوية المصححة بالدقائق، والرمز H ارتفاع المصباح فوق عينك بالأمتار.',
    parallelDistance: 'تبحر على دائرة العرض من A إلى B. أوجد المسافة.',
    parallelLongitude: 'تبحر على دائرة العرض من A إلى B. أوجد خط طول B.',
    planeComponents: 'حلّل هذه المرحلة إلى فرق العرض والتباعد.',
    planePosition: 'أوجد موقع B بالإبحار المستوي مع خط العرض المتوسط.',
    planeCourse: 'أوجد خط السير والمسافة من A إلى B بالإبحار المستوي مع خط العرض المتوسط.',
    mercator: 'أوجد خط السير والمسافة من A إلى B بإبحار مركاتور.',
    greatCircle: 'احسب الدائرة العظمى من A إلى B.',
    eta: 'أوجد تاريخ وصولك ووقته بتوقيت منطقة الوصول.',
    tideHeight: 'أوجد ارتفاع المد. يعطي المنحنى المعامل لكل ساعة من أعلى المد (HW).',
    tideTime: 'متى يبلغ المد هذا الارتفاع؟ يعطي المنحنى المعامل لكل ساعة من أعلى المد (HW).',
    earliestCrossing: 'أوجد أول وقت يمكنك فيه عبور الحاجز الرملي والماء يرتفع.',
    latestCrossing: 'أوجد آخر وقت يمكنك فيه عبور الحاجز الرملي والماء يهبط.',
    secondaryPort: 'احسب المد في الميناء الثانوي، مع استكمال كل فرق.',
    underKeel: 'ما عمق الماء تحت صالب سفينتك؟',
    overhead: 'خلوص الجسر مدوّن فوق أعلى مد فلكي (HAT). كم يبقى بينه وبين رأس الصاري؟',
    meridianAltitude: 'رصدت الشمس عند عبورها الزوالي. أوجد خط عرضك.',
    intercept: 'احسب رصدة الشمس هذه من موقعك الحسابي.',
  },
});
