import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { Slider } from '../../../components/common/Slider';
import { getItemAt } from '../../../domain/arrays';
import {
  BEAUFORT_FORCES,
  FORCE_THRESHOLDS_KN,
  type BeaufortForce,
} from '../../../domain/weather/getBeaufortForce';
import { useUnits } from '../../../hooks/useUnits';
import { ScaleRow } from './ScaleRow';
import { SeaScene } from './scene/SeaScene';

const INITIAL_FORCE = 5;
const TONE_THRESHOLDS = { warning: 6, danger: 8 };

function ForceExplorer() {
  const { t } = useTranslation(['weatherScales', 'seaState']);
  const [force, setForce] = useState<BeaufortForce>(INITIAL_FORCE);
  const title = `${t('seaState:force', { force })} · ${t(`force.${force}`)}`;
  return (
    <>
      <SeaScene force={force} />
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
  const { t } = useTranslation(['weatherScales', 'units']);
  const speedUnits = useUnits('speed');

  function formatRange(force: BeaufortForce, unitsPerKn: number, symbol: string): string {
    const [minKn, nextMinKn] = [FORCE_THRESHOLDS_KN[force - 1] ?? 0, FORCE_THRESHOLDS_KN[force]];
    const convertSpeed = (speedKn: number) => Math.round(speedKn * unitsPerKn);
    if (nextMinKn === undefined) return t('orMore', { value: `${convertSpeed(minKn)} ${symbol}` });
    if (force === 0) return t('under', { value: `${Number(unitsPerKn.toFixed(1))} ${symbol}` });
    return `${convertSpeed(minKn)}–${convertSpeed(nextMinKn - 1)} ${symbol}`;
  }

  /** Knots define the scale, so another unit is shown only in addition to them. */
  function formatRanges(force: BeaufortForce): string {
    const knotRange = formatRange(force, 1, t('units:symbol.kn'));
    const displayRange = formatRange(force, speedUnits.convertToDisplay(1), speedUnits.symbol);
    return displayRange === knotRange ? knotRange : `${knotRange} · ${displayRange}`;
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
