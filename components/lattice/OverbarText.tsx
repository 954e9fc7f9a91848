import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import { AppText, type TextVariant } from '../common/AppText';

/** Draws each "-3" of `text` as a digit under a line, since fonts misplace a combining overline on a digit. */
export function OverbarText({ text, variant }: { text: string; variant: TextVariant }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={text} style={styles.row}>
      {text.split(/(-\d)/).map((part, index) => (
        <View key={index}>
          <AppText variant={variant} color="text" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {part.replace(/^-(?=\d)/, '')}
          </AppText>
          {part.startsWith('-') && <View style={[styles.overbar, { backgroundColor: colors.text }]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overbar: { position: 'absolute', top: '7%', left: 1, right: 1, height: 1.3 },
});
