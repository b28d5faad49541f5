import { StyleSheet, View } from 'react-native';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { SearchField } from '../../../../components/common/SearchField';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { useIsNarrow } from '../../../../components/frame/useIsNarrow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';
import { useRadarSelector } from '../useRadar';
import { useSearchQuery } from './SearchQuery';

export function ListHeader({ onToggleSearch }: { onToggleSearch(): void }) {
  const { t } = useTranslation('radar');
  const { query, setQuery } = useSearchQuery();
  const targetCount = useRadarSelector(snapshot => snapshot.targetCount);
  const source = useRadarSelector(({ liveSources }) =>
    liveSources.length > 1 ? 'both' : liveSources[0],
  );
  const isNarrow = useIsNarrow(MIN_REGULAR_WIDTH);
  const hasColumnTitle = !useIsTextLarge() && targetCount > 0;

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
    <View style={[layout.tightRow, styles.row, !isNarrow && styles.singleLine]}>
      <View style={[layout.fill, !isNarrow && layout.tightRow]}>
        <AppText role="heading" variant="subheading" isCompact style={layout.shrink}>
          {t('listTitle')}
          {source && <TextSpan color="muted">{`  ${targetCount}`}</TextSpan>}
        </AppText>
        {source && (
          <AppText variant="caption" color="success" isCompact style={layout.shrink}>
            {t(`source.${source}`)}
          </AppText>
        )}
      </View>
      {hasColumnTitle && (
        <AppText aria-hidden variant="caption" color="muted">
          {t('cpa')}
        </AppText>
      )}
      <IconButton icon="magnify" color="text" label={t('search')} onPress={onToggleSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs, marginEnd: -SPACING.sm },
  singleLine: { marginVertical: -SPACING.sm },
});
