import { EmptyState } from '../../../../components/common/EmptyState';
import { Notice } from '../../../../components/common/Notice';
import { TextField } from '../../../../components/common/TextField';
import {
  encodeHoists,
  getHoistText,
  MAX_HOIST_TEXT_LENGTH,
} from '../../../../domain/flags/encodeHoists';
import { useDraftText } from '../../../../hooks/useDraft';
import { useTranslation } from '../../../../i18n/useTranslation';
import { HoistCard } from './HoistCard';

export function HoistSpeller() {
  const { t } = useTranslation('flags');
  const [text, setText] = useDraftText('hoist');
  const isTooLong = text.length > MAX_HOIST_TEXT_LENGTH;
  const { hoists, hasSplitGroup, unsupportedCharacters } = encodeHoists(isTooLong ? '' : text);

  function getError(): string | undefined {
    if (isTooLong) return t('spell.tooLong', { maxLength: MAX_HOIST_TEXT_LENGTH });
    if (unsupportedCharacters.length === 0) return undefined;
    const quoted = unsupportedCharacters.map(character =>
      t('spell.quotedCharacter', { character }),
    );
    return t('spell.unsupported', { characters: quoted.join(' ') });
  }

  return (
    <>
      <TextField
        label={t('spell.label')}
        hint={t('spell.hint')}
        error={getError()}
        value={text}
        onChangeText={setText}
        textDirection="ltr"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hoists.length === 0 && (
        <EmptyState
          icon="flag-variant-outline"
          title={t('spell.emptyTitle')}
          message={t('spell.emptyMessage')}
        />
      )}
      {hoists.map((hoist, index) => (
        <HoistCard
          key={index}
          hoist={hoist}
          title={t('spell.hoistTitle', {
            number: index + 1,
            total: hoists.length,
            text: getHoistText(hoist),
          })}
          isWholeGroup={!hasSplitGroup}
        />
      ))}
      {hasSplitGroup && <Notice title={t('spell.splitTitle')} message={t('spell.splitMessage')} />}
    </>
  );
}
