import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Button } from '../../../../../components/common/Button';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { ListRow } from '../../../../../components/common/ListRow';
import { normalizeName, type PassagePlan } from '../../../../../domain/passages/passage';
import type { PassageDraft } from '../../../../../domain/passages/passageDraft';
import { useAppNavigation } from '../../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../../hooks/useUnits';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { DestructiveButton } from '../../shared/DestructiveButton';
import { usePassageFormats } from '../../shared/usePassageFormats';
import { ExportSheet } from '../sheets/ExportSheet';

interface PassageActionsProps {
  draft: PassageDraft;
  plan: PassagePlan | null;
  onEditDetails(): void;
  onDelete: (() => void) | undefined;
}

export function PassageActions({ draft, plan, onEditDetails, onDelete }: PassageActionsProps) {
  const { t } = useTranslation('passages');
  const navigation = useAppNavigation();
  const { formatDeparture, formatTitle } = usePassageFormats();
  const speedUnits = useUnits('speed');
  const depthUnits = useUnits('depth');
  const [isExporting, setIsExporting] = useState(false);

  function deleteAndLeave() {
    navigation.goBack();
    onDelete?.();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('details')}
          subtitle={t('departs', { time: formatDeparture(draft.departAtMs) })}
          onPress={onEditDetails}
        >
          {plan && (
            <AppText variant="caption" color="muted">
              {t('limits', {
                wind: speedUnits.formatLimitText(plan.maxWindKn),
                waves: depthUnits.formatLimitText(plan.maxWaveM),
              })}
            </AppText>
          )}
        </ListRow>
      </ListGroup>
      {(plan || onDelete) && (
        <View style={[layout.wrappedRow, styles.buttons]}>
          {plan && (
            <Button
              label={t('export')}
              icon="export-variant"
              variant="text"
              onPress={() => setIsExporting(true)}
            />
          )}
          {onDelete && <DestructiveButton action="delete" onConfirm={deleteAndLeave} />}
        </View>
      )}
      {plan && (
        <ExportSheet
          route={{ ...plan, name: normalizeName(formatTitle(plan)) }}
          isVisible={isExporting}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-around' },
});
