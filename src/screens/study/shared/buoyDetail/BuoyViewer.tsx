import { useState } from 'react';
import { View } from 'react-native';
import type { BuoyView } from '../../../../components/buoys/BuoyControls';
import { BuoyDayFigure } from '../../../../components/buoys/BuoyDayFigure';
import { BuoyLightFigure } from '../../../../components/buoys/BuoyLightFigure';
import { Pill } from '../../../../components/common/Pill';
import { getItemAt } from '../../../../domain/arrays';
import type { Buoy } from '../../../../domain/buoys/buoy';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';

/** A mark in any of its shapes by day, or with any of its rhythms at night. */
export function BuoyViewer({ buoy, view }: { buoy: Buoy; view: BuoyView }) {
  const { t } = useTranslation('buoys');
  const isActive = useIsScreenActive();
  const [shape, setShape] = useState(getItemAt(buoy.shapes, 0));
  const [rhythm, setRhythm] = useState(getItemAt(buoy.rhythms, 0));

  if (view === 'day') {
    return (
      <>
        <BuoyDayFigure buoy={buoy} shape={shape} />
        <View role="group" aria-label={t('shape')} style={layout.wrappedRow}>
          {buoy.shapes.map(option => (
            <Pill
              key={option}
              label={t(`shape.${option}`)}
              isSelected={option === shape}
              onPress={() => setShape(option)}
            />
          ))}
        </View>
      </>
    );
  }
  return (
    <>
      <BuoyLightFigure key={rhythm.notation} rhythm={rhythm} isActive={isActive} hasTimeline />
      <View role="group" aria-label={t('light')} style={layout.wrappedRow}>
        {buoy.rhythms.map(option => (
          <Pill
            key={option.notation}
            label={option.notation}
            isSelected={option === rhythm}
            onPress={() => setRhythm(option)}
          />
        ))}
      </View>
    </>
  );
}
