import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { Slider } from '../../../components/common/Slider';
import { getItemAt } from '../../../domain/arrays';
import type { Unit } from '../../../domain/units/convertUnits';
import {
  BEAUFORT_FORCES,
  getForceRange,
  type BeaufortForce,
} from '../../../domain/weather/getBeaufortForce';
import { useUnits } from '../../../hooks/useUnits';
import { formatMeasure } from '../../../i18n/formatMeasure';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SeaScene } from '../shared/sea/SeaScene';
import { ScaleRow } from './ScaleRow';

const INITIAL_FORCE = 5;
const TONE_THRESHOLDS = { warning: 6, danger: 8 };

function ForceExplorer() {
  const { t } = useTranslation(['weatherScales', 'seaState']);
  const [force, setForce] = useState<BeaufortForce>(INITIAL_FORCE);
  const title = `${t('seaState:force', { force })} · ${t(`force.${force}`)}`;
  return (
    <>
      <SeaScene force={force} preloadsNeighbors />
      <View>
        <AppText variant="heading" isCentered isCompact>
          {title}
        </AppText>
        <Slider
          label={t('drawnForce')}
          value={force}
          valueText={title}
          min={0}
          max={BEAUFORT_FORCES.length - 1}
          onChange={index => setForce(getItemAt(BEAUFORT_FORCES, Math.round(index)))}
        />
      </View>
    </>
  );
}

export function BeaufortScale() {
  const { t } = useTranslation('weatherScales');
  const { language } = useLanguage();
  const speedUnits = useUnits('speed');

  function formatRange(force: BeaufortForce, unit: Unit<'speed'>): string {
    const { minSpeed, maxSpeed } = getForceRange(force, unit);
    const addUnit = (figure: string | number) => formatMeasure(figure, unit, language);
    if (maxSpeed === null) return t('orMore', { value: addUnit(minSpeed) });
    if (force === 0) return t('under', { value: addUnit(getForceRange(1, unit).minSpeed) });
    return addUnit(`${minSpeed}–${maxSpeed}`);
  }

  /** Knots define the scale, so another unit is shown only in addition to them. */
  function formatRanges(force: BeaufortForce): string {
    const units = new Set(['kn', speedUnits.unit] as const);
    return [...units].map(unit => formatRange(force, unit)).join(' · ');
  }

  return (
    <>
      <ForceExplorer />
      <Section title={t('beaufort')}>
        <AppText variant="caption" color="muted">
          {t('beaufortNote')}
        </AppText>
        <ListGroup>
          {BEAUFORT_FORCES.map(force => (
            <ScaleRow
              key={force}
              level={force}
              toneThresholds={TONE_THRESHOLDS}
              name={t(`force.${force}`)}
              range={formatRanges(force)}
              description={t(`forceDescription.${force}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
