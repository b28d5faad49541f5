import { AppText } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { MAX_WAYPOINT_COUNT } from '../../../../domain/passages/passage';
import {
  MAX_ROUTE_FILE_MEGABYTES,
  type FileFailureDetails,
} from '../../../../domain/routeFiles/routeFile';
import { useTranslation } from '../../../../i18n/useTranslation';

const MAX_EXCERPT_LENGTH = 200;
const LIMITS = { maxMegabytes: MAX_ROUTE_FILE_MEGABYTES, maxWaypointCount: MAX_WAYPOINT_COUNT };
const EXAMPLE_POSITION = { lat: 26.575, lon: 56.25 };

export function ImportFailureNotice({ failure }: { failure: FileFailureDetails }) {
  const { t } = useTranslation(['routeFiles', 'fields']);
  const { location } = failure;
  return (
    <Notice tone="danger" title={t('failed')}>
      {location && (
        <AppText variant="label">
          {t(`location.${location.kind}`, { number: location.number })}
        </AppText>
      )}
      {location && location.excerpt !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {location.excerpt.slice(0, MAX_EXCERPT_LENGTH)}
        </AppText>
      )}
      <AppText variant="label" weight="regular">
        {failure.errorCode === 'invalid_position'
          ? t(`fields:position.${failure.positionErrorCode}`, {
              example: formatPosition(EXAMPLE_POSITION),
            })
          : t(`error.${failure.errorCode}`, LIMITS)}
      </AppText>
    </Notice>
  );
}
