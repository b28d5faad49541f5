import type { StaticScreenProps } from '@react-navigation/native';
import { SoundDetailView, type SoundDetailParams } from '../shared/soundDetail/SoundDetailView';

export function SoundDetailScreen({ route }: StaticScreenProps<SoundDetailParams>) {
  return <SoundDetailView {...route.params} />;
}
