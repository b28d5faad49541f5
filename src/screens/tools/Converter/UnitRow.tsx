import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { formatConvertedValue } from '../../../domain/units/convertToAllUnits';
import type { Unit } from '../../../domain/units/convertUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface UnitRowProps {
  unit: Unit;
  value: number | null;
  isSelected: boolean;
  onSelect(unit: Unit): void;
}

export function UnitRow({ unit, value, isSelected, onSelect }: UnitRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['converter', 'units']);
  const isStacked = useIsTextLarge();
  const name = t(`units:name.${unit}`);
  const valueText = value === null ? UNKNOWN_VALUE : formatConvertedValue(value);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}: ${valueText}`}
      onPress={() => onSelect(unit)}
      style={[layout.row, styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={isSelected ? 'primary' : 'muted'}
      />
      <View style={[layout.fill, !isStacked && layout.tightRow]}>
        <View style={!isStacked && layout.fill}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="micro" color="muted">
            {t(`definition.${unit}`)}
          </AppText>
        </View>
        <AppText
          variant="heading"
          weight="bold"
          color={isSelected ? 'primary' : 'text'}
          style={!isStacked && styles.value}
        >
          {valueText}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
  selected: { backgroundColor: colors.tint },
  value: { maxWidth: '60%' },
}));
