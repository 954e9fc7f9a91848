/** The header and body that panels and dialogs share. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, useTheme } from '../../context/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { ICONS } from './icons';

export interface SurfaceHeaderProps {
  readonly title: string;
  readonly onClose: () => void;
  /** A chip or button beside the title. */
  readonly headerAction?: ReactNode;
}

export function SurfaceHeader({ title, onClose, headerAction }: SurfaceHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="sheetTitle" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {headerAction}
      <IconButton label={`Close ${title}`} icon={ICONS.close} color="secondaryText" onPress={onClose} />
    </View>
  );
}

export interface SurfaceBodyProps {
  /** Spaced 12 points apart, inside the side margins. */
  readonly children: ReactNode;
  /** The main actions, which stay in sight while the content scrolls. */
  readonly footer?: ReactNode;
  /** False when the content has a list of its own. */
  readonly isScrollable?: boolean;
}

export function SurfaceBody({ children, footer, isScrollable = true }: SurfaceBodyProps): ReactElement {
  const { colors } = useTheme();
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The line above the footer shows that the content goes on behind it.
  const borderColor = contentHeight > bodyHeight + 1 ? colors.outline : 'transparent';
  const contentStyle = [styles.content, Boolean(footer) && styles.contentAboveFooter];
  return (
    <>
      {isScrollable ? (
        <FormScrollView
          style={styles.body}
          contentContainerStyle={contentStyle}
          onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { borderColor }]}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flex: 1, paddingVertical: 6 },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12, gap: 12 },
  contentAboveFooter: { paddingBottom: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12, borderTopWidth: 1, gap: 8 },
});
