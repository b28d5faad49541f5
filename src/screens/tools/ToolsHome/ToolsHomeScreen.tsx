import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { useChosenPosition } from '../../../hooks/usePosition';
import { ConditionsPanel } from './ConditionsPanel';
import { NoPositionPanel } from './NoPositionPanel';
import { PurposeNotice } from './PurposeNotice';
import { ToolMenu } from './ToolMenu';

export function ToolsHomeScreen() {
  const { t } = useTranslation(['tools', 'shell', 'location']);
  const { position, source, location } = useChosenPosition();

  /** Only a current fix is shown without a qualifier. */
  function describePosition(): string {
    const isSearching = location.status === 'searching';
    if (!position) return t(isSearching ? 'location:searching.title' : 'location:noPosition');
    const positionText = formatPosition(position);
    if (source === 'manual') return t('chosenPosition', { position: positionText });
    return location.fix ? positionText : t('lastPosition', { position: positionText });
  }

  return (
    <Screen
      isTabHome
      title={t('shell:tab.ToolsTab')}
      subtitle={describePosition()}
      headerContent={position ? <ConditionsPanel position={position} /> : <NoPositionPanel />}
    >
      <PurposeNotice />
      <ToolMenu />
    </Screen>
  );
}
