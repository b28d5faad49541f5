import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Screen } from '../../../../components/common/Screen';
import { Segments } from '../../../../components/common/Segments';
import { MIN_WAYPOINT_COUNT, normalizeName } from '../../../../domain/passages/passage';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import type { ImportWarning } from '../../../../store/passages/importPassage';
import { discardPassageDraft } from '../../../../store/passages/passageDraftsSlice';
import { deletePassage, savePassage } from '../../../../store/passages/passagesSlice';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { usePassageFormats } from '../shared/usePassageFormats';
import { DestructiveButton } from './DestructiveButton';
import { ExportButtons } from './ExportButtons';
import { ImportWarnings } from './ImportWarnings';
import { LegReport } from './legs/LegReport';
import { RouteForm } from './route/RouteForm';
import { usePassageForm } from './usePassageForm';

const VIEWS = ['route', 'legs'] as const;

type PassageEditorParams = {
  /** An unused id starts a new passage. */
  passageId: string;
  importWarnings?: ImportWarning[];
};

export function PassageEditorScreen({ route }: StaticScreenProps<PassageEditorParams>) {
  const { passageId, importWarnings = [] } = route.params;
  const { t } = useTranslation('passages');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatTitle, formatDeparture } = usePassageFormats();
  const { passage, draft, hasUnsavedChanges, updateDraft, form, plan } = usePassageForm(passageId);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    passage && !hasUnsavedChanges ? 'legs' : 'route',
  );

  function saveDraft() {
    Keyboard.dismiss();
    setView(plan ? 'legs' : 'route');
    form.submitForm();
    if (!plan) return;
    form.resetForm();
    const nowMs = Date.now();
    dispatch(
      savePassage({
        ...plan,
        id: passageId,
        createdAtMs: passage?.createdAtMs ?? nowMs,
        updatedAtMs: nowMs,
      }),
    );
  }

  function discardDraft() {
    form.resetForm();
    dispatch(discardPassageDraft(passageId));
    if (passage) setView('legs');
    else navigation.goBack();
  }

  function deleteAndLeave() {
    navigation.goBack();
    form.resetForm();
    dispatch(deletePassage(passageId));
  }

  const footer = (hasUnsavedChanges || !passage) && (
    <>
      {form.isSubmitted && !plan && (
        <AppText role="alert" variant="label" color="danger" isCentered isCompact>
          {t(
            draft.waypoints.length < MIN_WAYPOINT_COUNT
              ? 'saveBlocked.waypoints'
              : 'saveBlocked.fields',
          )}
        </AppText>
      )}
      <View style={layout.tightRow}>
        {hasUnsavedChanges && <DestructiveButton action="discard" onConfirm={discardDraft} />}
        <Button label={t('save')} onPress={saveDraft} style={layout.fill} />
      </View>
    </>
  );

  return (
    <Screen
      title={formatTitle({ ...draft, name: form.texts.name })}
      subtitle={t('departs', { time: formatDeparture(draft.departAtMs) })}
      isScrollable={false}
      footer={footer}
    >
      <View style={[layout.contentWidth, styles.views]}>
        <Segments
          label={t('view')}
          options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'route' && (
        <RouteForm
          draft={draft}
          onChange={updateDraft}
          passageId={passageId}
          form={form}
          onOpenMap={() => navigation.navigate('PassageMap', { passageId })}
        >
          <ImportWarnings warnings={importWarnings} />
        </RouteForm>
      )}
      {view === 'legs' && plan && (
        <LegReport
          passageId={passageId}
          plan={plan}
          onChangeDeparture={departAtMs => updateDraft({ departAtMs })}
          onOpenMap={statuses => navigation.navigate('PassageMap', { passageId, statuses })}
        >
          <ExportButtons
            route={{ name: normalizeName(formatTitle(plan)), waypoints: plan.waypoints }}
          />
          {passage && <DestructiveButton action="delete" onConfirm={deleteAndLeave} />}
        </LegReport>
      )}
      {view === 'legs' && !plan && (
        <ScrollView>
          <EmptyState
            icon="map-marker-path"
            title={t('incomplete.title')}
            message={t('incomplete.message')}
          >
            <Button
              label={t('incomplete.action')}
              variant="outline"
              onPress={() => setView('route')}
            />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
