import { StyleSheet, View } from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { SearchField } from '../../../../components/common/SearchField';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { useRadarSelector } from '../useRadar';
import { useSearchQuery } from './SearchQuery';

export function ListHeader({ onToggleSearch }: { onToggleSearch(): void }) {
  const { t } = useTranslation('radar');
  const { query, setQuery } = useSearchQuery();
  const targetCount = useRadarSelector(snapshot => snapshot.targetCount);
  const source = useRadarSelector(({ liveSources }) =>
    liveSources.length > 1 ? 'both' : liveSources[0],
  );

  if (query !== null) {
    return (
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <SearchField label={t('searchField')} value={query} onChangeText={setQuery} autoFocus />
        </View>
        <IconButton icon="close" color="muted" label={t('closeSearch')} onPress={onToggleSearch} />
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
      <IconButton icon="magnify" color="text" label={t('search')} onPress={onToggleSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm, marginEnd: -SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
