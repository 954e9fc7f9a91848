import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

/** Names the file that a dialog or panel is about. */
export function FileCaption({ fileName, detail }: { fileName: string; detail: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <Icon path={ICONS.file} color="onPrimaryContainer" />
      </View>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {fileName || 'Your file'}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { padding: 10, borderRadius: RADII.field, backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
