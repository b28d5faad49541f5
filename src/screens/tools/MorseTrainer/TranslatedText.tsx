import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Notice } from '../../../components/common/Notice';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

interface TranslatedTextProps {
  text: string;
  isCode: boolean;
}

const TextPart = memo(function TextPart({ text, isCode }: TranslatedTextProps) {
  return (
    <AppText selectable={!isCode} variant="heading" style={styles.part}>
      {text}
    </AppText>
  );
});

/** The translator's output, which wraps and can be shared. */
export function TranslatedText({ text, isCode }: TranslatedTextProps) {
  const { t } = useTranslation('morse');
  const { files } = useServices();
  const { hasFailed, runAction } = useFallibleAction('morse.share');
  // Text would break between hyphens, and one character would read as two. So each group is a view.
  const parts = isCode ? text.split(' ') : [text];
  return (
    <>
      <LeftToRight style={styles.row}>
        <LanguageScope language="en" style={layout.fill}>
          <View accessible aria-label={text} style={styles.parts}>
            {parts.map((part, index) => (
              <TextPart key={index} text={part} isCode={isCode} />
            ))}
          </View>
        </LanguageScope>
        <IconButton
          icon="share-variant-outline"
          label={t('share')}
          onPress={() => runAction(() => files.shareText(text))}
        />
      </LeftToRight>
      {hasFailed && <Notice tone="danger" title={t('shareFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  // The spacing keeps consecutive dashes visibly separate.
  part: { maxWidth: '100%', letterSpacing: 2 },
});
