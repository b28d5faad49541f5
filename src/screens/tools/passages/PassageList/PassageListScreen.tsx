import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Screen } from '../../../../components/common/Screen';
import { ScreenList } from '../../../../components/common/ScreenList';
import { useHasTwoColumns } from '../../../../components/frame/pane';
import type { FileFailureDetails, RouteChoice } from '../../../../domain/routeFiles/routeFile';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useSheetItem } from '../../../../hooks/useSheetItem';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import {
  importRoute,
  pickRouteFile,
  type PickedRouteFile,
} from '../../../../store/passages/importPassage';
import {
  selectPassageSummaries,
  type PassageSummary,
} from '../../../../store/passages/passageSelectors';
import { layout } from '../../../../styles/layout';
import { TaskProgress } from '../shared/TaskProgress';
import { ImportFailureNotice } from './ImportFailureNotice';
import { PassageRow } from './PassageRow';
import { RouteChoiceSheet } from './RouteChoiceSheet';

/** Eight rows fill the tallest phone. */
const VIRTUALIZATION = { initialNumToRender: 8, maxToRenderPerBatch: 2, windowSize: 3 };

interface ListActionsProps {
  onCreate(): void;
  onPick(file: PickedRouteFile): void;
}

/** Holds the progress, so that only this component renders while a file is parsed. */
function ListActions({ onCreate, onPick }: ListActionsProps) {
  const { t } = useTranslation(['passages', 'routeFiles']);
  const dispatch = useAppDispatch();
  const hasTwoColumns = useHasTwoColumns();
  const buttonStyle = hasTwoColumns && layout.fill;
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  async function pickFile() {
    setIsBusy(true);
    const file = await dispatch(pickRouteFile(setProgress));
    setIsBusy(false);
    setProgress(null);
    if (file) onPick(file);
  }

  return (
    <>
      {progress !== null && <TaskProgress label={t('routeFiles:reading')} fraction={progress} />}
      <View style={hasTwoColumns ? layout.tightRow : layout.tightColumn}>
        <Button label={t('newPassage')} icon="plus" onPress={onCreate} style={buttonStyle} />
        <Button
          label={t('import')}
          icon="tray-arrow-down"
          variant="outline"
          isBusy={isBusy}
          onPress={pickFile}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

export function PassageListScreen() {
  const { t } = useTranslation('passages');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const summaries = useActiveSelector(selectPassageSummaries);
  const listRef = useRef<FlatList<PassageSummary>>(null);
  const [failure, setFailure] = useState<FileFailureDetails>();
  const choiceSheet = useSheetItem<{ fileName: string; choices: RouteChoice[] }>();

  function openPassage(passageId: string) {
    setFailure(undefined);
    // The user can leave while a large file is parsed. Its draft is then in the list.
    if (navigation.isFocused()) navigation.navigate('PassageEditor', { passageId });
  }

  function openFile({ fileName, result }: PickedRouteFile) {
    if (result.ok) {
      openPassage(dispatch(importRoute(result.value, fileName)));
    } else if (result.errorCode === 'multiple_routes') {
      setFailure(undefined);
      choiceSheet.open({ fileName, choices: result.choices });
    } else {
      setFailure(result);
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={summaries.length > 0 ? t('passageCount', { count: summaries.length }) : undefined}
      isScrollable={false}
      footer={<ListActions onCreate={() => openPassage(nanoid())} onPick={openFile} />}
    >
      <ScreenList
        {...VIRTUALIZATION}
        ref={listRef}
        data={summaries}
        ListHeaderComponent={failure && <ImportFailureNotice failure={failure} />}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-path"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={({ item: summary }) => <PassageRow {...summary} />}
      />
      <RouteChoiceSheet
        isVisible={choiceSheet.isVisible}
        choices={choiceSheet.item?.choices ?? []}
        onSelect={({ result }) => openFile({ fileName: choiceSheet.item?.fileName ?? '', result })}
        onClose={choiceSheet.close}
      />
    </Screen>
  );
}
