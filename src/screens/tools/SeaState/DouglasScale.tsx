import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Section } from '../../../components/common/Section';
import { formatLimit } from '../../../domain/text/formatNumbers';
import {
  DOUGLAS_STATES,
  STATE_MAX_HEIGHTS_M,
  type DouglasState,
} from '../../../domain/weather/getDouglasState';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { ScaleRow } from './ScaleRow';

const TONE_THRESHOLDS = { warning: 5, danger: 7 };
const FULL_BAR_HEIGHT_M = 16;

export function DouglasScale() {
  const { t } = useTranslation('weatherScales');
  const { convertToDisplay, formatLimitText } = useUnits('depth');

  function formatRange(state: DouglasState): string {
    const [minM, maxM] = [STATE_MAX_HEIGHTS_M[state - 1] ?? 0, STATE_MAX_HEIGHTS_M[state]];
    if (maxM === undefined) return t('over', { value: formatLimitText(minM) });
    const maxText = formatLimitText(maxM);
    return state === 0 ? maxText : `${formatLimit(convertToDisplay(minM))}–${maxText}`;
  }

  return (
    <Section title={t('douglas')}>
      <AppText variant="caption" color="muted">
        {t('douglasNote')}
      </AppText>
      <ListGroup>
        {DOUGLAS_STATES.map(state => (
          <ScaleRow
            key={state}
            level={state}
            toneThresholds={TONE_THRESHOLDS}
            name={t(`state.${state}`)}
            range={formatRange(state)}
            description={t(`stateDescription.${state}`)}
          >
            <ProgressBar
              fraction={(STATE_MAX_HEIGHTS_M[state] ?? FULL_BAR_HEIGHT_M) / FULL_BAR_HEIGHT_M}
            />
          </ScaleRow>
        ))}
      </ListGroup>
    </Section>
  );
}
