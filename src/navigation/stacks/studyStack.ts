import { BookmarksScreen } from '../../screens/study/Bookmarks/BookmarksScreen';
import { BuoyDetailScreen } from '../../screens/study/BuoyDetail/BuoyDetailScreen';
import { BuoyListScreen } from '../../screens/study/BuoyList/BuoyListScreen';
import { DistressSignalsScreen } from '../../screens/study/DistressSignals/DistressSignalsScreen';
import { ExamSetupScreen } from '../../screens/study/ExamSetup/ExamSetupScreen';
import { FlagDetailScreen } from '../../screens/study/FlagDetail/FlagDetailScreen';
import { FlagListScreen } from '../../screens/study/FlagList/FlagListScreen';
import { GlossaryScreen } from '../../screens/study/Glossary/GlossaryScreen';
import { LearnByHeartScreen } from '../../screens/study/LearnByHeart/LearnByHeartScreen';
import { LifeSavingSignalsScreen } from '../../screens/study/LifeSavingSignals/LifeSavingSignalsScreen';
import { LightsListScreen } from '../../screens/study/LightsList/LightsListScreen';
import { RuleDetailScreen } from '../../screens/study/RuleDetail/RuleDetailScreen';
import { RuleListScreen } from '../../screens/study/RuleList/RuleListScreen';
import { SearchScreen } from '../../screens/study/Search/SearchScreen';
import { ShapeDetailScreen } from '../../screens/study/ShapeDetail/ShapeDetailScreen';
import { ShapeListScreen } from '../../screens/study/ShapeList/ShapeListScreen';
import { SoundDetailScreen } from '../../screens/study/SoundDetail/SoundDetailScreen';
import { SoundListScreen } from '../../screens/study/SoundList/SoundListScreen';
import { StudyHomeScreen } from '../../screens/study/StudyHome/StudyHomeScreen';
import { VesselLightsScreen } from '../../screens/study/VesselLights/VesselLightsScreen';
import type { ScreenTable } from '../screenTable';

export const studyScreens = {
  StudyHome: { getComponent: () => StudyHomeScreen },
  ExamSetup: { getComponent: () => ExamSetupScreen },
} satisfies ScreenTable;

export const linkedStudyScreens = {
  RuleList: { getComponent: () => RuleListScreen },
  RuleDetail: { getComponent: () => RuleDetailScreen },
  LearnByHeart: { getComponent: () => LearnByHeartScreen },
  Glossary: { getComponent: () => GlossaryScreen },
  Search: { getComponent: () => SearchScreen },
  Bookmarks: { getComponent: () => BookmarksScreen },
  LightsList: { getComponent: () => LightsListScreen },
  VesselLights: { getComponent: () => VesselLightsScreen },
  ShapeList: { getComponent: () => ShapeListScreen },
  ShapeDetail: { getComponent: () => ShapeDetailScreen },
  BuoyList: { getComponent: () => BuoyListScreen },
  BuoyDetail: { getComponent: () => BuoyDetailScreen },
  FlagList: { getComponent: () => FlagListScreen },
  FlagDetail: { getComponent: () => FlagDetailScreen },
  DistressSignals: { getComponent: () => DistressSignalsScreen },
  LifeSavingSignals: { getComponent: () => LifeSavingSignalsScreen },
  SoundList: { getComponent: () => SoundListScreen },
  SoundDetail: { getComponent: () => SoundDetailScreen },
} satisfies ScreenTable;
