import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../../../components/common/AppText';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

const LEVEL_PROPS = {
  1: { variant: 'title', style: { marginTop: SPACING.xl } },
  2: { variant: 'heading', weight: 'bold', style: { marginTop: SPACING.lg } },
  3: { variant: 'reading', weight: 'semibold', color: 'primary', style: { marginTop: SPACING.sm } },
} satisfies Record<number, AppTextProps>;

interface ChapterHeadingProps {
  level: keyof typeof LEVEL_PROPS;
  children: ReactNode;
}

export function ChapterHeading({ level, children }: ChapterHeadingProps) {
  const styles = useStyles();
  return (
    <>
      <AppText role="heading" {...LEVEL_PROPS[level]}>
        {children}
      </AppText>
      {level === 1 && <View style={styles.titleRule} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  titleRule: {
    width: 44,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
