import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { LanguageButton } from './LanguageButton';
import { getSidePadding, usePane } from './pane';
import { ScreenStatusBar } from './ThemedStatusBar';

/** A truncated line can end up to one character short of its container. */
const TRUNCATION_TOLERANCE = 10;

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

interface TruncationProps {
  onTruncationChange?(isTitleTruncated: boolean): void;
}

/** An inner screen's header. It has no background, and takes its colours from the palette. */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  actions,
  backButton = 'back',
  onBack,
  onPressTitle,
  onTruncationChange,
}: ScreenHeaderProps & TruncationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, insets } = usePane();
  const widths = useRef({ container: 0, text: 0 });

  function recordWidth(part: 'container' | 'text', { nativeEvent }: LayoutChangeEvent) {
    widths.current[part] = nativeEvent.layout.width;
    const { container, text } = widths.current;
    if (container > 0 && text > 0) onTruncationChange?.(text > container - TRUNCATION_TOLERANCE);
  }

  const titleText = (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={1}
      isCompact
      onLayout={event => recordWidth('text', event)}
      style={layout.shrink}
    >
      {title}
    </AppText>
  );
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
        <View
          onLayout={event => recordWidth('container', event)}
          style={[styles.title, role === 'detail' && styles.leadingTitle]}
        >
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
