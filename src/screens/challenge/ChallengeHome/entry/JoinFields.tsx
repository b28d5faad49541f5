import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { ValidatedField } from '../../../../components/fields/ValidatedField';
import { MAX_NICKNAME_LENGTH } from '../../../../domain/challenge/nickname';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../../styles/typography';
import { useJoinForm } from './useJoinForm';

export interface JoinFormHandle {
  submitForm(): void;
}

/** It holds the form, so that a keystroke does not render the rest of the screen. */
export function JoinFields({ ref }: { ref: Ref<JoinFormHandle> }) {
  const { serverErrors, getFieldProps, submitForm } = useJoinForm();
  useImperativeHandle(ref, () => ({ submitForm }));
  const { t } = useTranslation('challenge');
  const { direction } = useLanguage();
  const nicknameLimits = { maxLength: MAX_NICKNAME_LENGTH };
  const inputProps = {
    enterKeyHint: 'done',
    onSubmitEditing: submitForm,
  } as const;
  return (
    <Card>
      <ValidatedField
        {...inputProps}
        label={t('code')}
        hint={t('codeHint')}
        error={serverErrors.code && t(`error.${serverErrors.code}`)}
        describeError={errorCode => t(`error.${errorCode}`)}
        {...getFieldProps('code')}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        style={styles.code}
      />
      <ValidatedField
        {...inputProps}
        label={t('nickname')}
        hint={t('nicknameHint')}
        error={serverErrors.nickname && t(`error.${serverErrors.nickname}`, nicknameLimits)}
        describeError={errorCode => t(`error.${errorCode}`, nicknameLimits)}
        {...getFieldProps('nickname')}
        textDirection={direction}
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
    // The spacing also follows the last character, which would put the code off centre.
    paddingLeft: SPACING.md,
    textAlign: 'center',
  },
});
