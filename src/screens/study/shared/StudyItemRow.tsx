import { Badge } from '../../../components/common/Badge';
import type { IconName } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import type { StudyItem, StudyItemType } from '../../../domain/studyItem';
import { useOpenStudyItem } from '../../../hooks/useOpenStudyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';

export const STUDY_ITEM_ICONS: Record<StudyItemType, IconName> = {
  rule: CATEGORY_ICONS.general,
  term: 'translate',
  vessel: CATEGORY_ICONS.lights,
  shape: 'shape-outline',
  signal: CATEGORY_ICONS.sounds,
  buoy: CATEGORY_ICONS.buoyage,
  flag: CATEGORY_ICONS.flags,
  distress: CATEGORY_ICONS.distress,
  lifeSaving: CATEGORY_ICONS.distress,
  chapter: 'bookshelf',
  tool: 'radar',
};

export function StudyItemRow({ item }: { item: StudyItem }) {
  const { t } = useTranslation('study');
  const { getText } = useLanguage();
  const openStudyItem = useOpenStudyItem();
  return (
    <ListGroup>
      <ListRow
        leading={<Badge icon={STUDY_ITEM_ICONS[item.type]} />}
        title={getText(item, 'title')}
        subtitle={t(`itemType.${item.type}`)}
        onPress={() => openStudyItem(item)}
      />
    </ListGroup>
  );
}
