import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { RoundButton } from '../../../components/common/RoundButton';
import { InstrumentScreen, type SheetController } from '../../../components/frame/InstrumentScreen';
import { usePane } from '../../../components/frame/pane';
import { isOtherVessel } from '../../../domain/radar/target';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useTranslation } from '../../../i18n/useTranslation';
import { ManOverboardButton } from '../shared/ManOverboardButton';
import { AlertBanners } from './AlertBanners';
import { ListHeader } from './list/ListHeader';
import { SearchQueryProvider } from './list/SearchQuery';
import { RadarSettingsSheet } from './RadarSettingsSheet';
import { LIST_RESTING_FRACTION, RadarSheetContent } from './RadarSheetContent';
import { RadarOverlay } from './scope/RadarOverlay';
import { RadarScope } from './scope/RadarScope';
import { MIN_REGULAR_WIDTH } from './scope/scopeView';
import { RuleLinks } from './target/RuleLinks';
import { TargetHeader } from './target/TargetHeader';
import { findTarget } from './target/useTarget';
import { RadarContext, useRadarSession } from './useRadar';

const TARGET_RESTING_FRACTION = 0.53;

export function RadarScreen() {
  const { t } = useTranslation(['radar', 'tools']);
  const navigation = useAppNavigation();
  const isNarrow = usePane().width < MIN_REGULAR_WIDTH;
  const { monitor, feed } = useRadarSession();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const settingsSheet = useSheetItem<true>();
  const sheetRef = useRef<SheetController>(null);
  const isVesselSelected = useSyncExternalStore(monitor.subscribe, () => {
    const target = findTarget(monitor.getSnapshot(), selectedId);
    return target !== undefined && isOtherVessel(target);
  });
  useKeepAwake(useIsScreenActive());

  const selectTarget = useCallback((targetId: string | null) => {
    setSelectedId(targetId);
    setIsSearching(false);
    sheetRef.current?.setExpanded(false);
  }, []);
  const closeTarget = useCallback(() => selectTarget(null), [selectTarget]);

  usePreventRemove(selectedId !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') closeTarget();
    else navigation.dispatch(action);
  });

  function toggleSearch() {
    setIsSearching(!isSearching);
    sheetRef.current?.setExpanded(!isSearching);
  }

  return (
    <RadarContext value={monitor}>
      <SearchQueryProvider isOpen={isSearching}>
        <InstrumentScreen
          title={t('tools:tool.Radar')}
          actions={
            <>
              {!isNarrow && <ManOverboardButton shape="pill" />}
              <RoundButton
                icon="tune"
                variant="header"
                label={t('settings')}
                onPress={() => settingsSheet.open(true)}
              />
            </>
          }
          footer={isVesselSelected && <RuleLinks />}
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
                <ListHeader onToggleSearch={toggleSearch} />
              )}
            </>
          }
        >
          <RadarSheetContent feed={feed} selectedId={selectedId} onSelect={selectTarget} />
          {settingsSheet.item && (
            <RadarSettingsSheet isVisible={settingsSheet.isVisible} onClose={settingsSheet.close} />
          )}
        </InstrumentScreen>
      </SearchQueryProvider>
    </RadarContext>
  );
}
