import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { distressSignalCatalog } from '../../../catalog/distressSignals';
import { Button } from '../../../components/common/Button';
import { Grid } from '../../../components/common/Grid';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { groupItems } from '../../../domain/arrays';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { DistressSheet } from './DistressSheet';
import { DistressTile } from './DistressTile';

export function DistressSignalsScreen({
  route,
}: StaticScreenProps<{ signalId: string } | undefined>) {
  const { t } = useTranslation('distress');
  const startQuiz = useStartQuiz();
  const sheet = useSheetItem(route.params && distressSignalCatalog.getById(route.params.signalId));
  const groups = groupItems(distressSignalCatalog.listAll(), signal => signal.group);
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button
          label={t('quizMe')}
          onPress={() => startQuiz({ mode: 'category', category: 'distress' })}
        />
      }
    >
      <Notice tone="warning" title={t('warningTitle')} message={t('warningMessage')} />
      {[...groups].map(([group, signals]) => (
        <Section key={group} title={t(`group.${group}`)}>
          <Grid>
            {signals.map(signal => (
              <DistressTile key={signal.id} signal={signal} onPress={() => sheet.open(signal)} />
            ))}
          </Grid>
        </Section>
      ))}
      {sheet.item && (
        <DistressSheet signal={sheet.item} isVisible={sheet.isVisible} onClose={sheet.close} />
      )}
    </Screen>
  );
}
