import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays fields or buttons side by side, in equal widths unless `weights` gives their proportions. */
export function FieldRow({ weights, children }: { weights?: readonly number[]; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => child && <View style={{ flex: weights?.[index] ?? 1 }}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
