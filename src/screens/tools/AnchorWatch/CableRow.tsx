import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { POSITION_MARGIN_M } from '../../../domain/anchor/alarmRadius';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useTranslation } from '../../../i18n/useTranslation';
import { CableSheet, type CableSheetProps } from './CableSheet';

export function CableRow(sheetProps: Pick<CableSheetProps, 'hasAnchorPosition' | 'onApply'>) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const { item: openCount = 0, ...sheet } = useSheetItem<number>();
  const formulaText = t('cable.summary', { margin: formatLength(POSITION_MARGIN_M) });
  return (
    <>
      <ListRow
        leading={<Badge icon="link-variant" />}
        title={t('cable.title')}
        subtitle={formulaText}
        onPress={() => sheet.open(openCount + 1)}
      />
      {openCount > 0 && (
        // The key resets the anchor's state and the error at each opening.
        <CableSheet
          key={openCount}
          {...sheetProps}
          isVisible={sheet.isVisible}
          formulaText={formulaText}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
