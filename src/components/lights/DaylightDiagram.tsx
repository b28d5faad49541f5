import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';
import { SCENE_SIZE, Seascape } from './Seascape';

const NIGHT_THEME_SCRIM_OPACITY = 0.55;

interface DaylightDiagramProps {
  width?: number;
  description?: string;
  children: ReactNode;
}

/** A canvas with a daytime sky and sea. The night theme dims it, to keep night vision. */
export function DaylightDiagram({
  width = SCENE_SIZE.width,
  description,
  children,
}: DaylightDiagramProps) {
  const { name: themeName, colors } = useTheme();
  return (
    <Diagram width={width} height={SCENE_SIZE.height} description={description}>
      <Seascape timeOfDay="day" />
      {children}
      {themeName === 'night' && (
        <Rect {...SCENE_SIZE} fill={colors.scrim} fillOpacity={NIGHT_THEME_SCRIM_OPACITY} />
      )}
    </Diagram>
  );
}
