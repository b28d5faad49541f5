import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { TextField } from '../../../../components/common/TextField';
import { MAX_NICKNAME_LENGTH } from '../../../../domain/challenge/nickname';
import { SPACING } from '../../../../styles/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../../styles/typography';
import type { JoinForm } from './useJoinForm';

export function JoinFields({ form }: { form: JoinForm }) {
  const { texts, codeError, nicknameError, changeTexts, submitForm } = form;
  const { t } = useTranslation('challenge');
  const inputProps = {
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'done',
    onSubmitEditing: submitForm,
  } as const;
  return (
    <Card>
      <TextField
        {...inputProps}
        label={t('code')}
        hint={t('codeHint')}
        error={codeError && t(`error.${codeError}`)}
        value={texts.code}
        onChangeText={code => changeTexts({ code })}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        textDirection="ltr"
        style={styles.code}
      />
      <TextField
        {...inputProps}
        label={t('nickname')}
        hint={t('nicknameHint')}
        error={nicknameError && t(`error.${nicknameError}`, { maxLength: MAX_NICKNAME_LENGTH })}
        value={texts.nickname}
        onChangeText={nickname => changeTexts({ nickname })}
        autoCapitalize="words"
        leading={<Icon name="account-outline" color="muted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_VARIANTS.display.fontSize,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
