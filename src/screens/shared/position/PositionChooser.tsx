import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import {
  isLocationUnavailable,
  type LocationStatus,
} from '../../../domain/location/locationStatus';
import type { ManualPosition, ResolvedPosition } from '../../../domain/location/positionChoice';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { applyManualPosition } from '../../../store/position/applyManualPosition';
import { chooseGpsPosition } from '../../../store/position/positionChoiceSlice';
import { layout } from '../../../styles/layout';
import { LocationNotice } from './LocationNotice';
import { PositionSheet, type PositionSheetSource } from './PositionSheet';
import { summarizeSource, useSourceLabel, type SourceLabel } from './useSourceLabel';

interface PositionChooserProps extends ResolvedPosition {
  /** Further rows of the same `ListGroup`. */
  children?: ReactNode;
}

interface ChooserViewProps extends SourceLabel {
  positionText: string | null;
  manualPosition: ManualPosition | null;
  /** The status that explains a missing fix, or null if none needs explaining. */
  noticeStatus: LocationStatus | null;
  children: ReactNode;
}

const ChooserView = memo(function ChooserView(props: ChooserViewProps) {
  const { text, icon, tone, positionText, manualPosition, noticeStatus, children } = props;
  const { t } = useTranslation('location');
  const dispatch = useAppDispatch();
  const sheet = useSheetItem<PositionSheetSource>();
  const notice = noticeStatus && (
    <LocationNotice status={noticeStatus}>
      {isLocationUnavailable(noticeStatus) && (
        <Button label={t('enterPosition')} variant="outline" onPress={() => sheet.open('typed')} />
      )}
    </LocationNotice>
  );
  return (
    <View style={layout.column}>
      {positionText === null && notice}
      <ListGroup>
        <ListRow
          leading={<Badge icon={icon} tone={tone} />}
          title={positionText === null ? t('gpsPosition') : text}
          subtitle={positionText ?? t('noPosition')}
          trailing={
            <AppText variant="label" color="primary" isCompact>
              {t('changePosition')}
            </AppText>
          }
          onPress={() => sheet.open(manualPosition && !manualPosition.portId ? 'typed' : 'port')}
        />
        {children}
      </ListGroup>
      {positionText !== null && notice}
      {sheet.item && (
        <PositionSheet
          isVisible={sheet.isVisible}
          source={sheet.item}
          manualPosition={manualPosition}
          onChangeSource={sheet.open}
          onSelect={selection =>
            selection === 'gps'
              ? dispatch(chooseGpsPosition())
              : dispatch(applyManualPosition(selection))
          }
          onClose={sheet.close}
        />
      )}
    </View>
  );
});

/** Shows and changes the tools' position. It takes the result of a hook of `usePosition.ts`. */
export function PositionChooser({ children, ...resolvedPosition }: PositionChooserProps) {
  const { source, position, manualPosition, fix, evidence, location } = resolvedPosition;
  const isSearchExplained = location.status === 'searching' && evidence.length > 0;
  return (
    <ChooserView
      {...useSourceLabel(summarizeSource(resolvedPosition))}
      positionText={position && formatPosition(position)}
      manualPosition={manualPosition}
      noticeStatus={source === 'gps' && !fix && !isSearchExplained ? location.status : null}
    >
      {children}
    </ChooserView>
  );
}
