import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppDispatch } from '../../../hooks/useStore';
import { applyManualPosition } from '../../../store/position/applyManualPosition';
import { chooseGpsPosition } from '../../../store/position/positionChoiceSlice';
import { layout } from '../../../styles/layout';
import { LocationNotice } from './LocationNotice';
import { PositionRow } from './PositionRow';
import { PositionSheet, type PositionSheetSource } from './PositionSheet';

interface PositionChooserProps extends ResolvedPosition {
  /** Further rows of the same `ListGroup`. */
  children?: ReactNode;
}

/** Shows and changes the tools' position. It takes the result of a hook of `usePosition.ts`. */
export function PositionChooser({ children, ...resolvedPosition }: PositionChooserProps) {
  const { source, manualPosition, fix, evidence, location } = resolvedPosition;
  const { t } = useTranslation('location');
  const dispatch = useAppDispatch();
  const sheet = useSheetItem<PositionSheetSource>();
  const initialSource = manualPosition && !manualPosition.portId ? 'typed' : 'port';
  const isSearchExplained = location.status === 'searching' && evidence.length > 0;

  return (
    <View style={layout.column}>
      <ListGroup>
        <PositionRow {...resolvedPosition} onPress={() => sheet.open(initialSource)} />
        {children}
      </ListGroup>
      {source === 'gps' && !fix && !isSearchExplained && (
        <LocationNotice status={location.status}>
          {isLocationUnavailable(location.status) && (
            <Button
              label={t('enterPosition')}
              variant="outline"
              onPress={() => sheet.open('typed')}
            />
          )}
        </LocationNotice>
      )}
      <PositionSheet
        isVisible={sheet.isVisible}
        source={sheet.item ?? initialSource}
        manualPosition={manualPosition}
        onChangeSource={sheet.open}
        onSelect={selection =>
          selection === 'gps'
            ? dispatch(chooseGpsPosition())
            : dispatch(applyManualPosition(selection))
        }
        onClose={sheet.close}
      />
    </View>
  );
}
