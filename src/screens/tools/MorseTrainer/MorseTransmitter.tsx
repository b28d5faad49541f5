import { useAppSelector } from '../../../hooks/useStore';
import { MorsePlayer, type MorsePlayerProps } from '../../shared/MorsePlayer';

/** A `MorsePlayer` with the user's output and speed. */
export function MorseTransmitter(props: Pick<MorsePlayerProps, 'text' | 'startsOnMount'>) {
  const { output, wordsPerMinute } = useAppSelector(state => state.preferences.morse);
  return <MorsePlayer {...props} output={output} wordsPerMinute={wordsPerMinute[output]} />;
}
