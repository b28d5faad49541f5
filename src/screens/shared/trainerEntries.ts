import { LightsDrillPicture } from './trainerPictures/LightsDrillPicture';
import { OralPicture } from './trainerPictures/OralPicture';
import { PlottingPicture } from './trainerPictures/PlottingPicture';
import { ProblemsPicture } from './trainerPictures/ProblemsPicture';
import { SignalsPicture } from './trainerPictures/SignalsPicture';
import { SimulatorPicture } from './trainerPictures/SimulatorPicture';

/** Each entry gives a trainer its tile on the Quiz tab, its row in Stats and its turn in the plan. */
export const TRAINER_ENTRIES = [
  { trainer: 'simulator', routeName: 'EncounterList', icon: 'ferry', Picture: SimulatorPicture },
  { trainer: 'oral', routeName: 'OralHome', icon: 'account-voice', Picture: OralPicture },
  { trainer: 'problems', routeName: 'ProblemList', icon: 'math-compass', Picture: ProblemsPicture },
  {
    trainer: 'plotting',
    routeName: 'RadarPlotting',
    icon: 'vector-triangle',
    Picture: PlottingPicture,
  },
  {
    trainer: 'lights',
    routeName: 'LightsDrill',
    icon: 'lightbulb-on-outline',
    Picture: LightsDrillPicture,
  },
  { trainer: 'signals', routeName: 'SignalsHome', icon: 'flag-outline', Picture: SignalsPicture },
] as const;
