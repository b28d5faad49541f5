import { useState } from 'react';
import { AppText } from '../../../../../components/common/AppText';
import { Badge } from '../../../../../components/common/Badge';
import { Button } from '../../../../../components/common/Button';
import { Grid } from '../../../../../components/common/Grid';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { ListRow } from '../../../../../components/common/ListRow';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { STOPPED } from '../../../../../domain/celestial/fix/run';
import { defineMeasureField, defineNumberField } from '../../../../../domain/forms/fields';
import type { Motion } from '../../../../../domain/location/deadReckoning';
import { formatBearing, roundDecimal } from '../../../../../domain/text/formatNumbers';
import { useForm } from '../../../../../hooks/useForm';
import { useAppDispatch } from '../../../../../hooks/useStore';
import { useUnits } from '../../../../../hooks/useUnits';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { setSightMotion } from '../../../../../store/sights/sightLogSlice';

const MAX_SPEED_KN = 60;

export function useMotionText(motion: Motion | null): string {
  const { t } = useTranslation('starFix');
  const speed = useUnits('speed');
  if (!motion) return t('motion.unknownHint');
  if (motion.speedKn === 0) return t('motion.stopped');
  return t('motion.value', {
    course: formatBearing(motion.courseDeg),
    speed: speed.formatText(motion.speedKn, 1),
  });
}

interface MotionSheetProps {
  isVisible: boolean;
  motion: Motion | null;
  onClose(): void;
}

export function MotionSheet({ motion, ...sheetProps }: MotionSheetProps) {
  const { t } = useTranslation(['starFix', 'ownPosition', 'common']);
  const dispatch = useAppDispatch();
  const speed = useUnits('speed');
  const form = useForm(
    'sightMotion',
    {
      courseDeg: defineNumberField({ min: 0, max: 360 }),
      speedKn: defineMeasureField('speed', speed.unit, { min: 0, max: MAX_SPEED_KN }),
    },
    motion && motion.speedKn > 0
      ? {
          courseDeg: String(roundDecimal(motion.courseDeg, 1)),
          speedKn: String(roundDecimal(speed.convertToDisplay(motion.speedKn), 1)),
        }
      : {},
  );

  function saveMotion(newMotion: Motion | null) {
    if (!newMotion) return;
    dispatch(setSightMotion(newMotion));
    form.resetForm();
    sheetProps.onClose();
  }

  return (
    <BottomSheet
      title={t('motion')}
      footer={<Button label={t('common:done')} onPress={() => saveMotion(form.submitForm())} />}
      {...sheetProps}
    >
      <AppText variant="caption" color="muted">
        {t('motion.hint')}
      </AppText>
      <Grid>
        <QuantityField
          label={t('ownPosition:reckoning.course')}
          unit="°"
          {...form.getFieldProps('courseDeg')}
        />
        <QuantityField
          label={t('ownPosition:reckoning.speed')}
          {...form.getFieldProps('speedKn')}
        />
      </Grid>
      <Button
        variant="text"
        icon="anchor"
        label={t('motion.stopped')}
        onPress={() => saveMotion(STOPPED)}
      />
    </BottomSheet>
  );
}

export function MotionRow({ motion }: { motion: Motion | null }) {
  const { t } = useTranslation('starFix');
  const [isOpen, setIsOpen] = useState(false);
  const motionText = useMotionText(motion);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Badge icon="navigation" tone={motion ? 'primary' : 'warning'} />}
          title={t(motion ? 'motion' : 'motion.unknown')}
          subtitle={motionText}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <MotionSheet isVisible={isOpen} motion={motion} onClose={() => setIsOpen(false)} />
    </>
  );
}
