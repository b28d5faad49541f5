import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Pill } from '../../../components/common/Pill';
import { useHasTwoColumns } from '../../../components/frame/pane';
import { formatBearing, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import type { Conditions } from '../../../domain/weather/conditions';
import { FORCE_LIMITS, getBeaufortForce } from '../../../domain/weather/getBeaufortForce';
import { getDouglasState, STATE_LIMITS } from '../../../domain/weather/getDouglasState';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SeaScene } from '../shared/sea/SeaScene';

export function PresentReading({ conditions }: { conditions: Conditions }) {
  const { windKn, gustKn, windFromDeg, waveM } = conditions;
  const { t } = useTranslation(['seaState', 'weatherScales']);
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  const hasTwoColumns = useHasTwoColumns();
  const force = getBeaufortForce(windKn);
  const state = waveM === null ? null : getDouglasState(waveM);
  const hasDirection = windFromDeg !== null && force > 0;

  return (
    <View style={hasTwoColumns ? layout.row : layout.column}>
      <View style={hasTwoColumns && layout.fill}>
        <SeaScene force={force} />
      </View>
      <View style={[layout.column, hasTwoColumns && layout.fill]}>
        <View style={styles.reading}>
          <View style={[layout.wrappedRow, styles.force]}>
            <AppText role="heading" variant="display" isCompact>
              {t('force', { force })}
            </AppText>
            <AppText variant="heading" color="muted" isCompact>
              {t(`weatherScales:force.${force}`)}
            </AppText>
          </View>
          {state === null ? (
            <Pill tone="neutral" icon="waves" label={t('noWaves')} />
          ) : (
            <Pill
              icon="waves"
              label={`${t('state', { state })} · ${t(`weatherScales:state.${state}`)}`}
            />
          )}
        </View>
        <FigureRow
          figures={[
            { label: t('wind'), ...speedUnits.formatParts(windKn, 0, FORCE_LIMITS) },
            {
              label: t('windFrom'),
              value: hasDirection ? formatBearing(windFromDeg) : UNKNOWN_VALUE,
            },
            { label: t('gusts'), ...speedUnits.formatParts(gustKn, 0) },
            { label: t('waves'), ...heightUnits.formatParts(waveM, 1, STATE_LIMITS) },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'flex-start' },
  force: { alignItems: 'baseline', alignSelf: 'stretch' },
});
