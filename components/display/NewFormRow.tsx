import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInvalidFields } from '../../src/hooks/useInvalidFields';
import { AXES, mapVector, type Vector3 } from '../../src/utils/geometry/vector';
import { crystalFormSchema, MAX_MILLER_INDEX } from '../../src/utils/scene/display-settings';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { NumberField } from '../common/NumberField';

const INDEX_NAMES = ['h', 'k', 'l'];

export function NewFormRow({ onAdd }: { readonly onAdd: (indices: Vector3) => void }): ReactElement {
  const [indices, setIndices] = useState<Vector3>([1, 1, 0]);
  const { hasInvalidField, markValid, markInvalid } = useInvalidFields();
  const isZero = !crystalFormSchema.shape.indices.safeParse(indices).success;

  function changeIndex(axis: number, value: number): void {
    setIndices(mapVector(indices, (index, indexAxis) => (indexAxis === axis ? value : index)));
    markValid(axis);
  }

  return (
    <>
      <AppText variant="caption">Add a form</AppText>
      <View style={styles.row}>
        {AXES.map((axis) => (
          <NumberField
            key={axis}
            label={INDEX_NAMES[axis]}
            value={indices[axis]}
            isInteger
            minimum={-MAX_MILLER_INDEX}
            maximum={MAX_MILLER_INDEX}
            onChange={(value) => changeIndex(axis, value)}
            onInvalid={() => markInvalid(axis)}
            style={styles.field}
          />
        ))}
        <IconButton
          label="Add form"
          icon={ICONS.plus}
          variant="tonal"
          isDisabled={isZero || hasInvalidField}
          onPress={() => onAdd(indices)}
          style={styles.button}
        />
      </View>
      {isZero && (
        <AppText variant="caption" color="error" role="alert">
          The indices cannot all be zero
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
  button: { marginTop: 6 },
});
