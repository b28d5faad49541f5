import { LightsDrillPicture } from './LightsDrillPicture';
import { OralPicture } from './OralPicture';
import { PlottingPicture } from './PlottingPicture';
import { ProblemsPicture } from './ProblemsPicture';
import { SignalsPicture } from './SignalsPicture';
import { SimulatorPicture } from './SimulatorPicture';

export const TRAINER_PICTURES = [
  { id: 'simulator', Picture: SimulatorPicture },
  { id: 'oral', Picture: OralPicture },
  { id: 'problems', Picture: ProblemsPicture },
  { id: 'plotting', Picture: PlottingPicture },
  { id: 'lights', Picture: LightsDrillPicture },
  { id: 'signals', Picture: SignalsPicture },
];
