import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SCREEN_MARGIN } from '../../context/theme';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useProjectActions, useProjectState } from '../../src/hooks/useProject';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ICONS } from './icons';
import { Notice } from './Notice';

interface ScreenProps {
  /** In a tab, the tab bar or the rail already covers one of the safe-area insets. */
  readonly isTab?: boolean;
  readonly children: ReactNode;
}

/** The background and safe areas of a route, with the notice of a failed save. It adds no side margins. */
export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const hasUnsavedChanges = useProjectState((state) => state.saveFailureCount > 0);
  const { retrySave } = useProjectActions();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };
  return (
    <View style={[styles.screen, padding]}>
      {hasUnsavedChanges && (
        <Notice
          tone="error"
          message="Changes are kept until the app closes. Free up storage."
          action={{ label: 'Retry', onPress: retrySave }}
          style={styles.notice}
        />
      )}
      {children}
    </View>
  );
}

/** The large title of a tab. `children` are its actions, which a null title leaves the whole width. */
export function ScreenHeader({ title, children }: { title: string | null; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const isLow = useIsLowLayout();
  return (
    <View style={[styles.header, isLow && styles.lowHeader]}>
      {title !== null && (
        <AppText
          variant={isLow ? 'sheetTitle' : 'screenTitle'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.screenTitle}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface DetailHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A back button by default. Null shows none. */
  readonly leading?: ReactNode;
  /** The actions. */
  readonly children?: ReactNode;
}

/** The compact header of a full-screen view. */
export function DetailHeader({ title, subtitle, leading, children }: DetailHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.detailHeader, leading === null && styles.withoutLeading]}>
      {leading === undefined ? <IconButton label="Back" icon={ICONS.chevronLeft} onPress={navigateBack} /> : leading}
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  notice: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 },
  header: {
    minHeight: 64,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  lowHeader: { minHeight: 52, paddingTop: 4 },
  screenTitle: { flexGrow: 1, flexShrink: 0 },
  detailHeader: {
    minHeight: 56,
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  withoutLeading: { paddingLeft: SCREEN_MARGIN },
  titles: { flex: 1 },
}));
