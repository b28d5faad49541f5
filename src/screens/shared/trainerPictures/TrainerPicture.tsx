import type { ReactNode } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import { NightThemeScrim } from '../../../components/lights/NightThemeScrim';

const CANVAS_SIZE = { width: 174, height: 92 };

interface TrainerPictureProps {
  /** The stops of the background's vertical gradient. */
  background: readonly (readonly [offset: number, color: string])[];
  children: ReactNode;
}

/** The canvas of a trainer's tile, 174 by 92. The night theme dims it. */
export function TrainerPicture({ background, children }: TrainerPictureProps) {
  const id = useSvgId();
  return (
    <Diagram {...CANVAS_SIZE}>
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          {background.map(([offset, color], index) => (
            <Stop key={index} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS_SIZE} fill={`url(#${id})`} />
      {children}
      <NightThemeScrim {...CANVAS_SIZE} />
    </Diagram>
  );
}
