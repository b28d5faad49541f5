import { defineMessages } from '../defineMessages';

export const interferenceMessages = defineMessages({
  en: {
    'jamming.title': 'Possible jamming',
    'jamming.advice': 'Steel or a roof has the same effect, so check under an open sky.',
    'spoofing.title': 'Possible spoofing',
    'spoofing.advice': 'Check your position by radar or visual bearings.',
    'receiver.phone': 'The phone’s position',
    'receiver.ship': 'The ship’s GPS position',
    'evidence.weakSignals':
      'The strongest signals fell to {{level}} dB-Hz, from a recent {{baseline}}.',
    'evidence.unusedSatellites': 'None of the {{inViewCount}} satellites in view is used.',
    'evidence.jump': '{{receiver}} jumped {{distance}} at {{time}}, faster than any vessel moves.',
    'evidence.onLand':
      '{{receiver}} is on land while under way at {{speed}}. This is normal ashore or in a canal.',
    'evidence.disagreement': 'The phone and the ship’s GPS differ by {{distance}}.',
    'log.title': 'Interference log',
    'log.hint':
      'Signs of jamming and spoofing, recorded while a tool uses GPS. The log stays on this phone until you share it.',
    'log.none': 'Nothing recorded',
    'log.latest': 'Latest: {{time}}',
    'log.ongoing': 'Ongoing',
    'log.position': 'Last good fix {{position}}',
    'log.share': 'Share the log',
    'log.shareFailed': 'The log could not be shared. Try again.',
    'log.heading': 'Rubban: possible GNSS interference. Times are UTC.',
    'log.clear': 'Clear the log',
    'log.clearTitle': 'Clear the interference log?',
    'log.clearMessage': 'Entries that have ended are erased from this phone.',
    'log.clearConfirm': 'Clear',
  },
  ar: {
    'jamming.title': 'تشويش محتمل',
    'jamming.advice': 'للفولاذ والأسقف الأثر نفسه، فتحقّق تحت سماء مكشوفة.',
    'spoofing.title': 'تزييف محتمل للإشارة',
    'spoofing.advice': 'تحقّق من موقعك بالرادار أو بالاتجاهات البصرية.',
    'receiver.phone': 'موقع الهاتف',
    'receiver.ship': 'موقع GPS السفينة',
    'evidence.weakSignals':
      'هبطت أقوى الإشارات إلى {{level}} ديسيبل-هرتز، بعد أن كانت {{baseline}}.',
    'evidence.unusedSatellites': 'لا يُستخدم أي قمر من أقمار السماء، وعددها {{inViewCount}}.',
    'evidence.jump': 'قفز {{receiver}} {{distance}} عند الساعة {{time}}، بسرعة لا تبلغها أي سفينة.',
    'evidence.onLand':
      'يقع {{receiver}} على اليابسة أثناء الإبحار بسرعة {{speed}}. وهذا طبيعي على البر أو في قناة.',
    'evidence.disagreement': 'الفرق بين موقع الهاتف وموقع GPS السفينة {{distance}}.',
    'log.title': 'سجل التداخل',
    'log.hint':
      'دلائل التشويش وتزييف الإشارة، تُسجَّل ما دامت إحدى الأدوات تستخدم GPS. يبقى السجل في هذا الهاتف حتى تشاركه.',
    'log.none': 'لم يُسجَّل شيء',
    'log.latest': 'الأحدث: {{time}}',
    'log.ongoing': 'مستمر',
    'log.position': 'آخر رصد سليم {{position}}',
    'log.share': 'مشاركة السجل',
    'log.shareFailed': 'تعذّرت مشاركة السجل. حاول مرة أخرى.',
    'log.heading': 'ربّان: تداخل محتمل في إشارات GNSS. الأوقات بالتوقيت العالمي UTC.',
    'log.clear': 'مسح السجل',
    'log.clearTitle': 'هل تريد مسح سجل التداخل؟',
    'log.clearMessage': 'تُمحى القيود المنتهية من هذا الهاتف.',
    'log.clearConfirm': 'مسح',
  },
});
