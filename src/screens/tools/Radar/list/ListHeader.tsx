import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { SearchField } from '../../../../components/common/SearchField';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { useRadarSelector } from '../useRadar';

interface ListHeaderProps {
  /** Null while the search is closed. */
  query: string | null;
  onQueryChange(query: string | null): void;
}

export function ListHeader({ query, onQueryChange }: ListHeaderProps) {
  const { t } = useTranslation('radar');
  const targetCount = useRadarSelector(snapshot => snapshot.targetCount);
  const source = useRadarSelector(({ liveSources }) =>
    liveSources.length > 1 ? 'both' : liveSources[0],
  );

  if (query !== null) {
    return (
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <SearchField
            label={t('searchField')}
            value={query}
            onChangeText={onQueryChange}
            autoFocus
          />
        </View>
        <IconButton
          icon="close"
          color="muted"
          label={t('closeSearch')}
          onPress={() => onQueryChange(null)}
        />
      </View>
    );
  }
  return (
    <View style={[layout.tightRow, styles.row]}>
      <AppText role="heading" variant="subheading" isCompact style={styles.title}>
        {t('listTitle')}
        {source && <TextSpan color="muted">{`  ${targetCount}`}</TextSpan>}
      </AppText>
      {source && (
        <AppText variant="caption" color="success" isCompact style={layout.shrink}>
          {t(`source.${source}`)}
        </AppText>
      )}
      <IconButton
        icon="magnify"
        color="text"
        label={t('search')}
        onPress={() => onQueryChange('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm, marginEnd: -SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
