import { signalCatalog } from '../../../../../catalog/signals';
import { AppText } from '../../../../../components/common/AppText';
import { Grid } from '../../../../../components/common/Grid';
import { PictureTile } from '../../../../../components/common/PictureTile';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { PatternPicture } from '../../../../../components/sounds/PatternPicture';
import { usePatternDescription } from '../../../../../components/sounds/usePatternDescription';
import { WHISTLE_SIGNAL_IDS, type WhistleSignalId } from '../../../../../domain/encounters/order';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useBridgeSelector } from '../bridgeStore';

interface WhistleSheetProps {
  isVisible: boolean;
  onSelect(signalId: WhistleSignalId): void;
  onClose(): void;
}

/** Shows the pattern without its meaning, which the cadet has to know. */
function PatternTile({ signalId, onPress }: { signalId: string; onPress(): void }) {
  const { pattern } = signalCatalog.getById(signalId);
  return (
    <PictureTile
      title={usePatternDescription(pattern)}
      picture={<PatternPicture pattern={pattern} height={38} />}
      onPress={onPress}
    />
  );
}

export function WhistleSheet({ isVisible, onSelect, onClose }: WhistleSheetProps) {
  const { t } = useTranslation('simulator');
  const isFog = useBridgeSelector(({ session }) => session.setup.visibility === 'fog');
  return (
    <BottomSheet isVisible={isVisible} title={t('whistle')} onClose={onClose}>
      {isFog && (
        <AppText variant="caption" color="muted">
          {t('whistleHint')}
        </AppText>
      )}
      <Grid>
        {WHISTLE_SIGNAL_IDS.map(signalId => (
          <PatternTile key={signalId} signalId={signalId} onPress={() => onSelect(signalId)} />
        ))}
      </Grid>
    </BottomSheet>
  );
}
