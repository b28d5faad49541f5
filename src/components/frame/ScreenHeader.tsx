import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { HeaderTitle, type HeaderTitleProps } from './HeaderTitle';
import { LanguageButton } from './LanguageButton';
import { getSidePadding, usePane } from './pane';
import { ScreenStatusBar } from './ThemedStatusBar';

export interface ScreenHeaderProps {
  title: string;
  /** `RoundButton`s with `variant="header"`, shown before the language button. */
  actions?: ReactNode;
  /** `close` is for a task or its result. */
  backButton?: 'back' | 'close';
  /** Replaces the back button's `navigation.goBack`. */
  onBack?(): void;
  /** Makes the title a button with a chevron, for choosing what the screen shows. */
  onPressTitle?(): void;
}

/** An inner screen's header. It has no background, and takes its colours from the palette. */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  actions,
  backButton = 'back',
  onBack,
  onPressTitle,
  onTruncationChange,
}: ScreenHeaderProps & HeaderTitleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, insets } = usePane();
  const titleText = <HeaderTitle title={title} onTruncationChange={onTruncationChange} />;
  return (
    <View style={[styles.header, getSidePadding(insets), { paddingTop: insets.top }]}>
      <ScreenStatusBar />
      <View style={styles.row}>
        {role !== 'detail' && (
          <IconButton
            icon={backButton === 'back' ? 'arrow-left' : 'close'}
            color="text"
            label={t(backButton)}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <View style={[styles.title, role === 'detail' && styles.leadingTitle]}>
          {onPressTitle ? (
            <Touchable aria-label={title} onPress={() => onPressTitle()} style={styles.titleButton}>
              {titleText}
              <Icon name="chevron-down" size={20} />
            </Touchable>
          ) : (
            titleText
          )}
        </View>
        {actions}
        {role !== 'list' && <LanguageButton />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  row: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  title: { flex: 1, flexDirection: 'row', marginHorizontal: SPACING.xs },
  leadingTitle: { marginStart: SPACING.md },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
