import { defineMessages } from '../defineMessages';

export const toolsMessages = defineMessages({
  en: {
    'tool.Radar': 'GPS radar',
    'tool.AnchorWatch': 'Anchor watch',
    'tool.SatelliteScan': 'GNSS scan',
    'tool.PassageList': 'Voyage planner',
    'tool.TidePorts': 'Tides',
    'tool.SunAndMoon': 'Sun & Moon',
    'tool.WindMap': 'Wind map',
    'tool.SeaState': 'Beaufort',
    'tool.VhfDirectory': 'VHF directory',
    'tool.MorseTrainer': 'Morse trainer',
    'tool.Converter': 'Converter',
  },
  ar: {
    'tool.Radar': 'رادار GPS',
    'tool.AnchorWatch': 'مراقبة المخطاف',
    'tool.SatelliteScan': 'مسح الأقمار',
    'tool.PassageList': 'مخطِّط الرحلة',
    'tool.TidePorts': 'المد والجزر',
    'tool.SunAndMoon': 'الشمس والقمر',
    'tool.WindMap': 'خريطة الرياح',
    'tool.SeaState': 'بوفورت',
    'tool.VhfDirectory': 'دليل VHF',
    'tool.MorseTrainer': 'مدرّب مورس',
    'tool.Converter': 'محوّل الوحدات',
  },
});
