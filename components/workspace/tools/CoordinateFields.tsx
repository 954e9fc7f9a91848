import type { ReactElement } from 'react';

import { AXES, mapVector, type Vector3 } from '../../../src/utils/geometry/vector';
import { FieldRow } from '../../common/FieldRow';
import { NumberField } from '../../common/NumberField';

const MAX_FRACTIONAL_COORDINATE = 10;
const MAX_CARTESIAN_COORDINATE_ANGSTROM = 10_000;

interface CoordinateFieldsProps {
  readonly position: Vector3;
  readonly isFractional: boolean;
  readonly onChange: (position: Vector3, axis: number) => void;
  readonly onInvalid?: (axis: number) => void;
  readonly onBlur?: () => void;
}

export function CoordinateFields({
  position,
  isFractional,
  onChange,
  onInvalid,
  onBlur,
}: CoordinateFieldsProps): ReactElement {
  const limit = isFractional ? MAX_FRACTIONAL_COORDINATE : MAX_CARTESIAN_COORDINATE_ANGSTROM;
  return (
    <FieldRow>
      {AXES.map((axis) => (
        <NumberField
          key={axis}
          label={isFractional ? `${'xyz'[axis]} / ${'abc'[axis]}` : `${'xyz'[axis]} (Å)`}
          value={position[axis]}
          minimum={-limit}
          maximum={limit}
          onChange={(value) =>
            onChange(
              mapVector(position, (old, index) => (index === axis ? value : old)),
              axis,
            )
          }
          onInvalid={() => onInvalid?.(axis)}
          onBlur={onBlur}
        />
      ))}
    </FieldRow>
  );
}
