import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Screen } from '../../../../components/common/Screen';
import type { FileFailureDetails } from '../../../../domain/routeFiles/routeFile';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import { importPassage } from '../../../../store/passages/importPassage';
import { selectPassageSummaries } from '../../../../store/passages/passageSelectors';
import { ImportFailureNotice } from './ImportFailureNotice';
import { PassageRow } from './PassageRow';

export function PassageListScreen() {
  const { t } = useTranslation('passages');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const summaries = useActiveSelector(selectPassageSummaries);
  const scrollRef = useRef<ScrollView>(null);
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<FileFailureDetails>();

  async function importFile() {
    setFailure(undefined);
    setIsImporting(true);
    const result = await dispatch(importPassage());
    setIsImporting(false);
    if (result?.ok) {
      navigation.navigate('PassageEditor', {
        passageId: result.value.passageId,
        importWarnings: result.value.warnings,
      });
    } else if (result) {
      setFailure(result);
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function openPassage(passageId: string) {
    setFailure(undefined);
    navigation.navigate('PassageEditor', { passageId });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={summaries.length > 0 ? t('passageCount', { count: summaries.length }) : undefined}
      scrollRef={scrollRef}
      footer={
        <>
          <Button label={t('newPassage')} icon="plus" onPress={() => openPassage(nanoid())} />
          <Button
            label={t('import')}
            icon="tray-arrow-down"
            variant="outline"
            isBusy={isImporting}
            onPress={importFile}
          />
        </>
      }
    >
      {failure && <ImportFailureNotice failure={failure} />}
      {summaries.length === 0 && (
        <EmptyState icon="map-marker-path" title={t('empty.title')} message={t('empty.message')} />
      )}
      <ListGroup>
        {summaries.map(summary => (
          <PassageRow key={summary.id} summary={summary} onPress={() => openPassage(summary.id)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
