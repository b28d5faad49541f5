import { findExcerptPreview } from '../../../../catalog/excerpts';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import type { ExcerptRef } from '../../../../domain/retrieval/excerpt';
import { useLanguage } from '../../../../i18n/useLanguage';

interface ExcerptLinksProps {
  title: string;
  excerptRefs: readonly ExcerptRef[];
  onOpen(ref: ExcerptRef): void;
}

export function ExcerptLinks({ title, excerptRefs, onOpen }: ExcerptLinksProps) {
  const { language } = useLanguage();
  const previews = excerptRefs.flatMap(ref => findExcerptPreview(ref, language) ?? []);
  // A long section is several excerpts, which would have the same row.
  const excerpts = previews.filter(
    (preview, index) =>
      index ===
      previews.findIndex(
        ({ title, heading }) => title === preview.title && heading === preview.heading,
      ),
  );
  if (excerpts.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {excerpts.map((excerpt, index) => (
          <ListRow
            key={index}
            title={excerpt.heading}
            subtitle={
              <TextSpan weight="semibold" color="primary">
                {excerpt.title}
              </TextSpan>
            }
            onPress={() => onOpen(excerpt.ref)}
          >
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {excerpt.text.replaceAll('\n', ' ')}
            </AppText>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
