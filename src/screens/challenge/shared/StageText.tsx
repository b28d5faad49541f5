import { AppText, type AppTextProps } from '../../../components/common/AppText';
import { useLanguage } from '../../../i18n/useLanguage';
import { TEXT_VARIANTS } from '../../../styles/typography';
import { useStage } from './useStage';

/** Text at the stage's scale, or at the user's text size if that is larger. */
export function StageText({ variant = 'body', style, ...textProps }: AppTextProps) {
  const { language } = useLanguage();
  const { scale, textScale } = useStage();
  if (scale <= (textProps.isCompact ? 1 : textScale))
    return <AppText variant={variant} style={style} {...textProps} />;
  const { fontSize, lineHeights } = TEXT_VARIANTS[variant];
  const size = { fontSize: fontSize * scale, lineHeight: lineHeights[language] * scale };
  return (
    <AppText variant={variant} allowFontScaling={false} style={[size, style]} {...textProps} />
  );
}
