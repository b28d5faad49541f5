import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen, type SheetController } from '../../../components/frame/InstrumentScreen';
import { usePane } from '../../../components/frame/pane';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { ManOverboardButton } from '../shared/ManOverboardButton';
import { AlertBanners } from './AlertBanners';
import { ListHeader } from './list/ListHeader';
import { RadarSettingsSheet } from './RadarSettingsSheet';
import { RadarSheetContent } from './RadarSheetContent';
import { RadarOverlay } from './scope/RadarOverlay';
import { RadarScope } from './scope/RadarScope';
import { MIN_REGULAR_WIDTH } from './scope/scopeView';
import { TargetHeader } from './target/TargetHeader';
import { RadarContext, useRadarSession } from './useRadar';

const LIST_RESTING_FRACTION = 0.32;
const TARGET_RESTING_FRACTION = 0.53;

export function RadarScreen() {
  const { t } = useTranslation(['radar', 'tools']);
  const navigation = useAppNavigation();
  const isNarrow = usePane().width < MIN_REGULAR_WIDTH;
  const { monitor, feed } = useRadarSession();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  const sheetRef = useRef<SheetController>(null);
  useKeepAwake(useIsScreenActive());

  const selectTarget = useCallback((targetId: string | null) => {
    setSelectedId(targetId);
    setQuery(null);
    sheetRef.current?.setExpanded(false);
  }, []);
  const closeTarget = useCallback(() => selectTarget(null), [selectTarget]);

  usePreventRemove(selectedId !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') closeTarget();
    else navigation.dispatch(action);
  });

  function changeQuery(nextQuery: string | null) {
    setQuery(nextQuery);
    sheetRef.current?.setExpanded(nextQuery !== null);
  }

  return (
    <RadarContext value={monitor}>
      <InstrumentScreen
        title={t('tools:tool.Radar')}
        actions={
          <>
            {!isNarrow && <ManOverboardButton shape="pill" />}
            <RoundButton
              icon="tune"
              variant="header"
              label={t('settings')}
              onPress={() => setIsSettingsVisible(true)}
            />
          </>
        }
        sheetPalette="dark"
        sheetRef={sheetRef}
        isScrollable={false}
        restingFraction={selectedId ? TARGET_RESTING_FRACTION : LIST_RESTING_FRACTION}
        renderPicture={area => (
          <>
            <RadarScope area={area} selectedId={selectedId} onSelect={selectTarget} />
            <RadarOverlay
              area={area}
              hasSelection={selectedId !== null}
              hasManOverboardButton={isNarrow}
            />
          </>
        )}
        sheetHeader={
          <>
            <AlertBanners />
            {selectedId ? (
              <TargetHeader targetId={selectedId} onClose={closeTarget} />
            ) : (
              <ListHeader query={query} onQueryChange={changeQuery} />
            )}
          </>
        }
      >
        <RadarSheetContent
          feed={feed}
          query={query}
          selectedId={selectedId}
          onSelect={selectTarget}
        />
        <RadarSettingsSheet
          isVisible={isSettingsVisible}
          onClose={() => setIsSettingsVisible(false)}
        />
      </InstrumentScreen>
    </RadarContext>
  );
}
