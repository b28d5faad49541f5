import type { ReactNode } from 'react';
import { Diagram } from '../diagrams/Diagram';
import { NightThemeScrim } from './NightThemeScrim';
import { SCENE_SIZE } from './sceneFrame';
import { Seascape } from './Seascape';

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
  return (
    <Diagram width={width} height={SCENE_SIZE.height} description={description}>
      <Seascape timeOfDay="day" />
      {children}
      <NightThemeScrim {...SCENE_SIZE} />
    </Diagram>
  );
}
