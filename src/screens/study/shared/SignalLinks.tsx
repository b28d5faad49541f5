import { View } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { CitationLink } from '../../shared/CitationLink';

interface SignalLinksProps {
  targets: { citation?: string; soundSignalId?: string; flagId?: string };
  /** Called before navigating, so that a sheet can close. */
  onOpen?(): void;
}

/** Links from a flag or a distress signal to its rule, its sound and its flags. */
export function SignalLinks({ targets, onOpen }: SignalLinksProps) {
  const { t } = useTranslation('flags');
  const navigation = useAppNavigation();
  const { citation, soundSignalId, flagId } = targets;
  return (
    <View style={layout.wrappedRow}>
      {citation !== undefined && <CitationLink citation={citation} onOpen={onOpen} />}
      {soundSignalId !== undefined && (
        <Pill
          icon="volume-high"
          label={t('openSound')}
          onPress={() => {
            onOpen?.();
            navigation.push('SoundDetail', { signalId: soundSignalId });
          }}
        />
      )}
      {flagId !== undefined && (
        <Pill
          icon="flag-outline"
          label={t('openFlags')}
          onPress={() => {
            onOpen?.();
            navigation.push('FlagDetail', { flagId });
          }}
        />
      )}
    </View>
  );
}
