import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Button } from '../../../../../components/common/Button';
import { ScreenList } from '../../../../../components/common/ScreenList';
import { computeLegs, getTotalDistanceNm } from '../../../../../domain/passages/legs';
import type { Waypoint } from '../../../../../domain/passages/passage';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';
import type { DraftProps } from '../../shared/usePassageDraft';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { PassageForm } from '../usePassageForm';
import { PassageFields } from './PassageFields';
import { useWaypointEdits } from './useWaypointEdits';
import { WaypointRow } from './WaypointRow';
import { WaypointSheet } from './WaypointSheet';
import { WaypointSources } from './WaypointSources';

/** In screen heights. Each edit of the route renders every mounted row again. */
const LIST_WINDOW_SIZE = 3;

interface RouteFormProps extends DraftProps {
  passageId: string;
  form: PassageForm;
  onOpenMap(): void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function RouteForm({
  draft,
  onChange,
  passageId,
  form,
  onOpenMap,
  children,
}: RouteFormProps) {
  const { t } = useTranslation('passages');
  const styles = useStyles();
  const { formatWaypointName } = usePassageFormats();
  const { waypoints } = draft;
  const legs = useMemo(() => computeLegs(waypoints), [waypoints]);
  const edits = useWaypointEdits({ draft, onChange });
  const [sheet, setSheet] = useState({ waypoints, index: waypoints.length, isVisible: false });
  const openSheet = useCallback(
    (index: number) => setSheet({ waypoints, index, isVisible: true }),
    [waypoints],
  );
  const listRef = useRef<FlatList<Waypoint>>(null);
  const { isSubmitted, submitCount } = form;
  const { lastDeletion } = edits;

  // Each failed save scrolls back to the fields.
  useEffect(() => {
    if (submitCount > 0) listRef.current?.scrollToOffset({ offset: 0 });
  }, [submitCount]);

  return (
    <>
      <ScreenList
        ref={listRef}
        data={waypoints}
        windowSize={LIST_WINDOW_SIZE}
        // Android detaches a clipped header, whose field would lose the keyboard.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={layout.column}>
            {children}
            <PassageFields draft={draft} onChange={onChange} form={form} />
            <WaypointSources
              waypointCount={waypoints.length}
              distanceNm={getTotalDistanceNm(legs)}
              isSubmitted={isSubmitted}
              onOpenForm={() => openSheet(waypoints.length)}
              onOpenMap={onOpenMap}
              onAdd={edits.appendWaypoint}
            />
          </View>
        }
        renderItem={({ item: waypoint, index }) => (
          <WaypointRow
            waypoint={waypoint}
            index={index}
            nextLeg={legs[index]}
            onEdit={openSheet}
            onMove={edits.replaceWaypoint}
            onDelete={edits.deleteWaypoint}
          />
        )}
      />
      {lastDeletion && (
        <View aria-live="polite" style={[layout.contentWidth, layout.row, styles.undoBar]}>
          <AppText variant="label" numberOfLines={2} isCompact style={layout.fill}>
            {t('deletedWaypoint', {
              name: formatWaypointName(lastDeletion.waypoint, lastDeletion.index),
            })}
          </AppText>
          <Button label={t('undo')} icon="undo" variant="text" onPress={edits.undoDeletion} />
        </View>
      )}
      <WaypointSheet
        {...sheet}
        passageId={passageId}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
        onSubmit={edits.replaceWaypoint}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  undoBar: { paddingStart: SPACING.lg, backgroundColor: colors.tint },
}));
