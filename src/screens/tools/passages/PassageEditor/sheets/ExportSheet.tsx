import { useState } from 'react';
import { Badge } from '../../../../../components/common/Badge';
import type { IconName } from '../../../../../components/common/Icon';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { ListRow } from '../../../../../components/common/ListRow';
import { Notice } from '../../../../../components/common/Notice';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import {
  formatRouteFile,
  type ExportedRoute,
  type ExportFormat,
} from '../../../../../domain/routeFiles/formatRouteFile';
import { useFallibleAction } from '../../../../../hooks/useFallibleAction';
import { useServices } from '../../../../../hooks/useServices';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { runTask } from '../../../../../services/runTask';
import { TaskProgress } from '../../shared/TaskProgress';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'rtz', icon: 'monitor' },
  { format: 'gpx', icon: 'map-marker-path' },
  { format: 'csv', icon: 'table' },
];

interface ExportSheetProps {
  route: ExportedRoute;
  isVisible: boolean;
  onClose(): void;
}

/** It stays open under the share sheet, which iOS cannot present from a closing modal. */
export function ExportSheet({ route, isVisible, onClose }: ExportSheetProps) {
  const { t } = useTranslation('passages');
  const { files } = useServices();
  const { hasFailed, runAction } = useFallibleAction('passage.export');
  const [progress, setProgress] = useState<number | null>(null);

  async function exportRoute(format: ExportFormat) {
    const { mimeType, ...file } = await runTask(
      formatRouteFile(route, format),
      setProgress,
    ).finally(() => setProgress(null));
    return files.shareTextFile(file, mimeType);
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('export.title')} onClose={onClose}>
      {hasFailed && <Notice tone="danger" title={t('exportFailed')} />}
      {progress !== null && <TaskProgress label={t('export.writing')} fraction={progress} />}
      <ListGroup>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            leading={<Badge icon={icon} />}
            title={format.toUpperCase()}
            subtitle={t(`export.${format}`)}
            onPress={() => runAction(() => exportRoute(format))}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
