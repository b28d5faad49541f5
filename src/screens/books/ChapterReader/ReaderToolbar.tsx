import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { computeRemainingMinutes } from '../../../domain/books/readingProgress';
import { layout } from '../../../styles/layout';

export type ReaderTool = 'contents' | 'search' | 'textSize' | 'instructor';

interface ReaderToolbarProps {
  readingMinutes: number;
  readFraction: number;
  onOpenTool(tool: ReaderTool): void;
}

export function ReaderToolbar({ readingMinutes, readFraction, onOpenTool }: ReaderToolbarProps) {
  const { t } = useTranslation(['books', 'instructor']);
  const remainingMinutes = computeRemainingMinutes(readingMinutes, readFraction);
  return (
    <View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ProgressBar fraction={readFraction} />
        </View>
        <AppText variant="micro" color="muted" isCompact>
          {readFraction === 1 ? t('finished') : t('minutesLeft', { count: remainingMinutes })}
        </AppText>
      </View>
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
        <View style={styles.instructor}>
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
  tools: { flexDirection: 'row', alignItems: 'center' },
  instructor: { flex: 1, alignItems: 'flex-end' },
});
