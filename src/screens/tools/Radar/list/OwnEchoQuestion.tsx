import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import type { TrackedTarget } from '../../../../domain/radar/target';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { layout } from '../../../../styles/layout';
import { useRadarMonitor } from '../useRadar';
import { useTargetFormats } from '../useTargetFormats';

/** Asks whether the target that moves with own ship is own ship. Until then it stays a target. */
export function OwnEchoQuestion({ candidate }: { candidate: TrackedTarget }) {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const monitor = useRadarMonitor();
  const { getName } = useTargetFormats();
  const { mmsi } = candidate.report;
  return (
    <Notice
      icon="help-circle-outline"
      title={t('ownEcho.title', { name: getName(candidate) })}
      message={t('ownEcho.message', { mmsi })}
    >
      <View style={layout.wrappedRow}>
        <Button
          variant="outline"
          label={t('markOwnShip')}
          onPress={() => dispatch(updatePreferences({ shipProfile: { mmsi } }))}
        />
        <Button
          variant="text"
          label={t('ownEcho.reject')}
          onPress={() => monitor.rejectOwnEcho(mmsi)}
        />
      </View>
    </Notice>
  );
}
