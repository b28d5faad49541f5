import { PictureTile } from '../../../components/common/PictureTile';
import { useListItem } from '../../../components/frame/ListDetailLayout';
import { describeHoists } from '../../../components/shapes/describeHoists';
import type { Shape } from '../../../domain/shapes/shape';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { Thumbnail } from '../../shared/Thumbnail';

export function ShapeTile({ shape }: { shape: Shape }) {
  const { t } = useTranslation('shapes');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const itemProps = useListItem(shape.id, () =>
    navigation.push('ShapeDetail', { shapeId: shape.id }),
  );
  return (
    <PictureTile
      title={getText(shape, 'name')}
      subtitle={describeHoists(t, shape.hoists)}
      picture={<Thumbnail kind="shape" id={shape.id} />}
      {...itemProps}
    />
  );
}
