import { Button } from '../../../components/common/Button';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { InterferenceNotice } from '../../shared/position/InterferenceNotice';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { PositionChooser } from '../../shared/position/PositionChooser';

/** Says why a fix is missing or in doubt, with the remedies. With a sound fix it renders nothing. */
export function OwnPositionStatus(ownPosition: ResolvedPosition) {
  const { fix, evidence, location } = ownPosition;
  const { t } = useTranslation('ownPosition');
  const navigation = useAppNavigation();
  const reckoningButton = (!fix || fix.isSuspect) && (
    <Button
      variant="outline"
      label={t('reckoning.offer')}
      onPress={() => navigation.navigate('OwnPosition')}
    />
  );

  if (!fix && isLocationUnavailable(location.status)) return <PositionChooser {...ownPosition} />;
  if (evidence.length > 0) {
    return <InterferenceNotice evidence={evidence}>{reckoningButton}</InterferenceNotice>;
  }
  return fix ? null : <LocationNotice status={location.status}>{reckoningButton}</LocationNotice>;
}
