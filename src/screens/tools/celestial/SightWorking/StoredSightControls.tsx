import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { ListGroup } from '../../../../components/common/ListGroup';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { setSightExcluded } from '../../../../store/sights/sightLogSlice';
import { DeleteSightsButton } from '../shared/DeleteSightsButton';

export function StoredSightControls({ sightId }: { sightId: string }) {
  const { t } = useTranslation('starFix');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isUsed = useAppSelector(state =>
    state.sightLog.sights.some(({ id, isExcluded }) => id === sightId && !isExcluded),
  );
  return (
    <ListGroup>
      <SwitchRow
        title={t('include')}
        isOn={isUsed}
        onChange={isOn => dispatch(setSightExcluded({ id: sightId, isExcluded: !isOn }))}
      />
      <View style={styles.buttons}>
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('edit')}
          onPress={() => navigation.replace('SightForm', { sightId })}
        />
        <DeleteSightsButton
          label={t('delete.single')}
          sightIds={[sightId]}
          onDeleted={navigation.goBack}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
