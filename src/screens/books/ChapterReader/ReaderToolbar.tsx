import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useHasTwoColumns } from '../../../components/frame/pane';
import type { Chapter } from '../../../domain/books/book';
import { computeRemainingMinutes } from '../../../domain/books/readingProgress';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

export type ReaderTool = 'contents' | 'search' | 'textSize' | 'instructor';

interface ReaderToolbarProps {
  chapter: Chapter;
  readFraction: number;
  onOpenTool(tool: ReaderTool): void;
}

export function ReaderToolbar({ chapter, readFraction, onOpenTool }: ReaderToolbarProps) {
  const { t } = useTranslation(['books', 'instructor']);
  const { getText } = useLanguage();
  const remainingMinutes = computeRemainingMinutes(chapter.readingMinutes, readFraction);
  const isOneRow = useHasTwoColumns();
  const progress = (
    <View style={[layout.row, isOneRow ? styles.inlineProgress : styles.progress]}>
      <AppText
        variant="micro"
        weight="semibold"
        color="muted"
        numberOfLines={1}
        isCompact
        style={layout.shrink}
      >
        {getText(chapter, 'title')}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar fraction={readFraction} />
      </View>
      <AppText variant="micro" color="muted" isCompact>
        {readFraction === 1 ? t('finished') : t('minutesLeft', { count: remainingMinutes })}
      </AppText>
    </View>
  );
  return (
    <View>
      {!isOneRow && progress}
      <View style={styles.tools}>
        <IconButton
          icon="format-list-bulleted"
          label={t('contents')}
          onPress={() => onOpenTool('contents')}
        />
        <IconButton
          icon="magnify"
          label={t('searchChapter')}
          onPress={() => onOpenTool('search')}
        />
        <IconButton
          icon="format-size"
          label={t('textSize')}
          onPress={() => onOpenTool('textSize')}
        />
        {isOneRow && progress}
        <View style={!isOneRow && styles.instructor}>
          <Pill
            icon="message-question-outline"
            label={t('instructor:title')}
            onPress={() => onOpenTool('instructor')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: SPACING.xs },
  inlineProgress: { flex: 1, paddingHorizontal: SPACING.lg },
  bar: { flex: 1, minWidth: 64 },
  tools: { flexDirection: 'row', alignItems: 'center' },
  instructor: { flex: 1, alignItems: 'flex-end' },
});
