import { defineMessages } from '../defineMessages';

export const windMessages = defineMessages({
  en: {
    'description.particles':
      'Map of the forecast wind. Colour shows its speed, and moving trails its direction.',
    'description.barbs':
      'Map of the forecast wind. Colour and wind barbs show its speed and direction.',
    showBarbs: 'Show wind barbs',
    showParticles: 'Show moving trails',
    summary: 'from {{bearing}} · Force {{force}}',
    calm: 'Calm · Force {{force}}',
    source: '{{position}} · {{spacing}}° grid',
    tapTitle: 'Tap the map',
    tapHint: 'See the wind’s speed, direction and force there.',
    noForecast: 'No forecast here',
    expired: 'This forecast has run out. It shows past wind.',
    play: 'Play the forecast',
    pause: 'Pause the forecast',
    forecastTime: 'Forecast time',
    legend: 'Colour scale of wind speed, from 0 to {{max}}',
    barbKey: 'Half feather 5 kn · feather 10 kn · pennant 50 kn',
  },
  ar: {
    'description.particles':
      'خريطة الرياح المتوقعة. يبيّن اللون سرعتها، وتبيّن الخطوط المتحركة اتجاهها.',
    'description.barbs': 'خريطة الرياح المتوقعة. يبيّن اللون وأسهم الرياح سرعتها واتجاهها.',
    showBarbs: 'عرض أسهم الرياح',
    showParticles: 'عرض الخطوط المتحركة',
    summary: 'من {{bearing}} · القوة {{force}}',
    calm: 'ساكنة · القوة {{force}}',
    source: '{{position}} · شبكة {{spacing}}°',
    tapTitle: 'المس الخريطة',
    tapHint: 'لتعرف سرعة الرياح واتجاهها وقوتها هناك.',
    noForecast: 'لا توقعات لهذا الموقع',
    expired: 'انتهت مدة هذه التوقعات، وهي تعرض رياحًا سابقة.',
    play: 'تشغيل التوقعات',
    pause: 'إيقاف التوقعات مؤقتًا',
    forecastTime: 'وقت التوقعات',
    legend: 'مقياس ألوان سرعة الرياح، من 0 إلى {{max}}',
    barbKey: 'نصف ريشة 5 عقد · ريشة 10 عقد · مثلث 50 عقدة',
  },
});
