import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Segments } from '../../../components/common/Segments';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { PositionField } from '../../../components/fields/PositionField';
import { QuantityField } from '../../../components/fields/QuantityField';
import {
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
  POSITION_FIELD,
} from '../../../domain/forms/fields';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { TYPED_FIX_ACCURACY_M } from '../../../domain/location/deadReckoning';
import type { ObservedFix } from '../../../domain/location/observedFix';
import { roundDecimal } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useForm } from '../../../hooks/useForm';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useAppDispatch } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  alterReckoning,
  startReckoning,
  startReckoningFromLastFix,
} from '../../../store/position/reckoningActions';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useAgeText } from '../../shared/position/useAgeText';

const MAX_SPEED_KN = 60;

function formatInitialText(value: number | null): string {
  return value === null ? '' : String(roundDecimal(value, 1));
}

function LastGoodFixText(fix: ObservedFix) {
  const { t } = useTranslation('ownPosition');
  const age = useAgeText(true).formatAge(fix.timeMs);
  return (
    <AppText variant="caption" color="muted">
      {`${t('lastGoodFix', { age })}\n${formatPosition(fix, 3)}`}
    </AppText>
  );
}

/** Starts dead reckoning, alters its course and speed, or restarts it from a typed fix. */
export function ReckoningForm({ onSubmit }: { onSubmit(): void }) {
  const { t } = useTranslation('ownPosition');
  const dispatch = useAppDispatch();
  const speed = useUnits('speed');
  const isTextLarge = useIsTextLarge();
  // The stored fix can be a minute older, but keeps the initial texts from changing every second.
  const { lastGoodFix, reckoning } = useActiveSelector(state => state.ownPosition);
  const hasGoodFix = useOwnPositionSelector(own => own.receiverFix?.isSuspect === false);
  const knownStart = reckoning ? 'current' : lastGoodFix && 'lastGood';
  const starts = knownStart ? ([knownStart, 'typed'] as const) : (['typed'] as const);
  const speedKn = reckoning?.motion.speedKn ?? lastGoodFix?.sogKn ?? null;
  const form = useForm(
    'reckoning',
    {
      start: defineChoiceField<(typeof starts)[number]>(starts),
      courseDeg: defineNumberField({ min: 0, max: 360 }),
      speedKn: defineMeasureField('speed', speed.unit, { min: 0, max: MAX_SPEED_KN }),
    },
    {
      courseDeg: formatInitialText(reckoning?.motion.courseDeg ?? lastGoodFix?.cogDeg ?? null),
      speedKn: formatInitialText(speedKn && speed.convertToDisplay(speedKn)),
    },
  );
  const fixForm = useForm('typedFix', { position: POSITION_FIELD });
  const startProps = form.getChoiceProps('start');
  const isTyped = startProps.value === 'typed';

  function submitReckoning() {
    const values = form.submitForm();
    const position = isTyped ? fixForm.submitForm()?.position : undefined;
    if (!values || (isTyped && !position)) return;
    const { start, ...motion } = values;
    if (position) {
      const fix = { ...position, timeMs: Date.now(), accuracyM: TYPED_FIX_ACCURACY_M };
      dispatch(startReckoning({ ...fix, origin: 'typed' }, motion));
      fixForm.resetForm();
    } else if (start === 'lastGood') {
      dispatch(startReckoningFromLastFix(motion));
    } else {
      dispatch(alterReckoning(motion));
    }
    form.resetForm();
    onSubmit();
  }

  const runningLabel = t(isTyped ? 'reckoning.restart' : 'reckoning.alter');
  return (
    <>
      {knownStart && (
        <Segments
          label={t('reckoning.from')}
          options={starts.map(value => ({ value, label: t(`reckoning.from.${value}`) }))}
          {...startProps}
        />
      )}
      {startProps.value === 'lastGood' && lastGoodFix && !hasGoodFix && (
        <LastGoodFixText {...lastGoodFix} />
      )}
      {isTyped && (
        <PositionField label={t('reckoning.position')} {...fixForm.getFieldProps('position')} />
      )}
      <View style={isTextLarge ? layout.tightColumn : styles.fieldRow}>
        <View style={!isTextLarge && layout.fill}>
          <QuantityField
            label={t('reckoning.course')}
            unit="°"
            {...form.getFieldProps('courseDeg')}
          />
        </View>
        <View style={!isTextLarge && layout.fill}>
          <QuantityField label={t('reckoning.speed')} {...form.getFieldProps('speedKn')} />
        </View>
      </View>
      <Button label={reckoning ? runningLabel : t('reckoning.start')} onPress={submitReckoning} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: SPACING.md },
});
