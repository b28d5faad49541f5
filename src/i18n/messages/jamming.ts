import { defineMessages } from '../defineMessages';

export const jammingMessages = defineMessages({
  en: {
    title: 'Jamming map',
    subtitle: 'From aircraft reports',
    description:
      'Map of satellite navigation interference reported by aircraft. A larger core in a cell means a higher level.',
    'level.unobserved': 'Unobserved',
    'level.low': 'Low',
    'level.medium': 'Medium',
    'level.high': 'High',
    'reading.unobserved': 'Not observed',
    'reading.low': 'Low interference',
    'reading.medium': 'Medium interference',
    'reading.high': 'High interference',
    'definition.unobserved': 'No aircraft reported. The level is unknown.',
    'definition.low': 'Under 2% of aircraft had poor accuracy.',
    'definition.medium': 'From 2% to under 10% had poor accuracy.',
    'definition.high': '10% or more had poor accuracy.',
    discount:
      'One affected aircraft in each cell is left out, because its own equipment may be at fault.',
    counts: 'Aircraft with poor accuracy: {{degraded}} of {{total}}',
    tapTitle: 'Tap a cell',
    tapHint: 'See what aircraft reported there.',
    empty: 'No aircraft reported anywhere in this period.',
    caution: 'Measured in the air. It may differ at sea.',
    window: '{{start}} to {{end}}',
    explanation: 'What this means at sea',
    method:
      'Aircraft broadcast how accurate their satellite position is. Where many report poor accuracy together, interference is the likely cause.',
    'limits.title': 'What it cannot tell you',
    'limits.message':
      'An aircraft can hear a jammer far beyond your horizon, and can miss a weak one beside your ship. The map does not locate the source, and spoofing may not show at all. A low or unobserved cell is not proof of a good fix.',
    'advice.title': 'On the bridge',
    'advice.message':
      'Check your position by radar, visual bearings and soundings. AIS positions, yours and other ships’, depend on the same satellites.',
  },
  ar: {
    title: 'خريطة التشويش',
    subtitle: 'من تقارير الطائرات',
    description:
      'خريطة التداخل على الملاحة بالأقمار الصناعية كما أبلغت عنه الطائرات. كلما كبرت نواة الخلية ارتفع المستوى.',
    'level.unobserved': 'غير مرصود',
    'level.low': 'منخفض',
    'level.medium': 'متوسط',
    'level.high': 'مرتفع',
    'reading.unobserved': 'منطقة غير مرصودة',
    'reading.low': 'تداخل منخفض',
    'reading.medium': 'تداخل متوسط',
    'reading.high': 'تداخل مرتفع',
    'definition.unobserved': 'لم ترد تقارير من طائرات، فالمستوى مجهول.',
    'definition.low': 'ضعفت الدقة لدى أقل من 2% من الطائرات.',
    'definition.medium': 'ضعفت الدقة لدى 2% إلى أقل من 10% منها.',
    'definition.high': 'ضعفت الدقة لدى 10% منها أو أكثر.',
    discount: 'تُستبعد طائرة متأثرة واحدة من كل خلية، فقد يكون الخلل في أجهزتها.',
    counts: 'الطائرات ذات الدقة الضعيفة: {{degraded}} من {{total}}',
    tapTitle: 'المس خلية',
    tapHint: 'لتعرف ما أبلغت عنه الطائرات فيها.',
    empty: 'لم ترد تقارير من أي طائرة في هذه الفترة.',
    caution: 'القياس في الجو، وقد يختلف الاستقبال في البحر.',
    window: 'من {{start}} إلى {{end}}',
    explanation: 'ماذا يعني هذا في البحر',
    method:
      'تبث الطائرات مدى دقة موقعها المحدد بالأقمار الصناعية. وحين تبلّغ طائرات كثيرة في منطقة واحدة عن دقة ضعيفة، فالتداخل هو السبب المرجّح.',
    'limits.title': 'ما لا تخبرك به الخريطة',
    'limits.message':
      'قد تتأثر الطائرة بجهاز تشويش أبعد كثيرًا من أفقك، وقد يفوتها جهاز ضعيف بجوار سفينتك. لا تحدد الخريطة موقع المصدر، وقد لا يظهر فيها تزييف الإشارة إطلاقًا. والخلية المنخفضة أو غير المرصودة ليست دليلًا على صحة موقعك.',
    'advice.title': 'في غرفة القيادة',
    'advice.message':
      'تحقّق من موقعك بالرادار والاتجاهات البصرية وقياس الأعماق. فمواقع AIS، لسفينتك وللسفن الأخرى، تعتمد على الأقمار نفسها.',
  },
});
