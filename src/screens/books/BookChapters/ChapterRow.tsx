import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import type { Chapter } from '../../../domain/books/book';
import { useLanguage } from '../../../i18n/useLanguage';
import { ReadingMeter } from '../shared/ReadingMeter';

interface ChapterRowProps {
  chapter: Chapter;
  readFraction: number;
  onPress(): void;
}

export function ChapterRow({ chapter, readFraction, onPress }: ChapterRowProps) {
  const { getText } = useLanguage();
  return (
    <ListRow
      leading={
        readFraction === 1 ? (
          <Badge icon="check" tone="success" />
        ) : (
          <Badge text={String(chapter.order)} />
        )
      }
      title={getText(chapter, 'title')}
      onPress={onPress}
    >
      <ReadingMeter readingMinutes={chapter.readingMinutes} readFraction={readFraction} />
    </ListRow>
  );
}
