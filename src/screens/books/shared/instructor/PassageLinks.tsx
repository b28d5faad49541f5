import { findPassagePreview } from '../../../../catalog/passages';
import { AppText, TextSpan } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import type { PassageRef } from '../../../../domain/retrieval/passage';
import { useLanguage } from '../../../../i18n/useLanguage';

interface PassageLinksProps {
  title: string;
  passageRefs: readonly PassageRef[];
  onOpen(ref: PassageRef): void;
}

export function PassageLinks({ title, passageRefs, onOpen }: PassageLinksProps) {
  const { language } = useLanguage();
  const passages = passageRefs.flatMap(ref => findPassagePreview(ref, language) ?? []);
  if (passages.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {passages.map((passage, index) => (
          <ListRow
            key={index}
            title={passage.heading}
            subtitle={
              <TextSpan weight="semibold" color="primary">
                {passage.title}
              </TextSpan>
            }
            onPress={() => onOpen(passage.ref)}
          >
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {passage.text}
            </AppText>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
