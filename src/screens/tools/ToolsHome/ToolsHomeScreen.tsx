import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { useChosenPosition } from '../../../hooks/usePosition';
import { PositionBanner } from '../../shared/position/PositionBanner';
import { PositionSourcePill } from '../../shared/position/PositionSourcePill';
import { ManOverboardButton } from '../shared/ManOverboardButton';
import { ConditionsPanel } from './ConditionsPanel';
import { NoPositionPanel } from './NoPositionPanel';
import { PurposeNotice } from './PurposeNotice';
import { ToolMenu } from './ToolMenu';

export function ToolsHomeScreen() {
  const { t } = useTranslation(['shell', 'location']);
  const chosenPosition = useChosenPosition();
  const { position, location } = chosenPosition;
  const noPositionKey =
    location.status === 'searching' ? 'location:searching.title' : 'location:noPosition';

  return (
    <Screen
      isTabHome
      title={t('shell:tab.ToolsTab')}
      subtitle={position ? formatPosition(position) : t(noPositionKey)}
      actions={<ManOverboardButton shape="pill" />}
      headerContent={position ? <ConditionsPanel position={position} /> : <NoPositionPanel />}
    >
      <PositionBanner {...chosenPosition} />
      <PositionSourcePill {...chosenPosition} />
      <PurposeNotice />
      <ToolMenu />
    </Screen>
  );
}
