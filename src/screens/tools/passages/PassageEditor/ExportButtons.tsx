import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Grid } from '../../../../components/common/Grid';
import { Notice } from '../../../../components/common/Notice';
import type { Route } from '../../../../domain/passages/passage';
import { formatRouteFile, type ExportFormat } from '../../../../domain/routeFiles/formatRouteFile';
import { useFallibleAction } from '../../../../hooks/useFallibleAction';
import { useServices } from '../../../../hooks/useServices';

const FORMATS: ExportFormat[] = ['gpx', 'csv'];

export function ExportButtons({ route }: { route: Route }) {
  const { t } = useTranslation('passages');
  const { files } = useServices();
  const { hasFailed, runAction } = useFallibleAction('passage.export');

  function exportRoute(format: ExportFormat) {
    const { mimeType, ...file } = formatRouteFile(route, format);
    return files.shareTextFile(file, mimeType);
  }

  return (
    <>
      {hasFailed && <Notice tone="danger" title={t('exportFailed')} />}
      <Grid>
        {FORMATS.map(format => (
          <Button
            key={format}
            label={t('export', { format: format.toUpperCase() })}
            icon="export-variant"
            variant="outline"
            onPress={() => runAction(() => exportRoute(format))}
          />
        ))}
      </Grid>
    </>
  );
}
