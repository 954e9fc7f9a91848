import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import { getPreset } from '../../src/data/presets/presets';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { AppText } from '../common/AppText';
import { PresetThumbnail } from './PresetPicker';
import { StartOptions, type StartOptionId } from './StartOptions';

/** The Projects tab before the first project. */
export function WelcomeView({ onStart }: { onStart: (id: StartOptionId) => void }): ReactElement {
  const isWide = useIsWideLayout();
  const { height } = useWindowDimensions();
  const pictureSize = Math.min(isWide ? height * 0.42 : height - 580, 300);
  return (
    <ScrollView contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
      <View style={[styles.introduction, isWide && styles.column]}>
        <PresetThumbnail preset={getPreset('Perovskite')} size={Math.max(pictureSize, 120)} hasTile={false} />
        <AppText variant="sheetTitle" role="heading" style={styles.text}>
          Build your first structure
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          Everything you model stays on this device and works offline.
        </AppText>
      </View>
      <View style={isWide && [styles.column, styles.optionsColumn]}>
        <StartOptions onSelect={onStart} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20, justifyContent: 'center', gap: 22 },
  wideContent: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  column: { flex: 1, maxWidth: 420 },
  optionsColumn: { flex: 1.3 },
  introduction: { alignItems: 'center', gap: 6 },
  text: { maxWidth: 310, textAlign: 'center' },
});
