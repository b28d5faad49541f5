import { flagCatalog } from '../../../../catalog/flags';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { useListItem } from '../../../../components/frame/ListDetailLayout';
import type { Flag } from '../../../../domain/flags/flag';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { getSelectedTileStyle } from '../../../../styles/selectedTile';
import { createThemedStyles } from '../../../../styles/theme';
import { FlagIcon } from '../../../shared/FlagIcon';
import { TileList } from '../TileList';

function FlagTile({ flag }: { flag: Flag }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const name = useLanguage().getText(flag, 'name');
  const { isSelected, onPress } = useListItem(flag.id, () =>
    navigation.push('FlagDetail', { flagId: flag.id }),
  );
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <FlagIcon flag={flag} width="100%" height={58} />
      {'character' in flag ? (
        <>
          <AppText variant="heading" isCentered style={styles.title}>
            {flag.character}
          </AppText>
          <AppText variant="caption" color="muted" isCentered>
            {flag.phonetic}
          </AppText>
        </>
      ) : (
        <AppText variant="label" isCentered style={styles.title}>
          {name}
        </AppText>
      )}
    </Touchable>
  );
}

export function FlagGrid() {
  const { t } = useTranslation('flags');
  const flags = flagCatalog.listAll().filter(entry => entry.kind !== 'signal');
  return (
    <TileList
      items={flags}
      columnCount={3}
      rowHeight={170}
      getSectionTitle={flag => t(`group.${'character' in flag ? flag.kind : 'other'}`)}
      renderTile={flag => <FlagTile key={flag.id} flag={flag} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selected: getSelectedTileStyle(colors),
  title: { marginTop: SPACING.xs },
}));
