import { useEffect, type ReactElement } from 'react';

import type { ParameterForm } from '../../src/hooks/useToolJob';
import { PARAMETER_LIMITS, type ParameterName } from '../../src/utils/analysis/parameter-limits';
import { NumberField } from '../common/NumberField';

interface ParameterFieldProps {
  readonly label: string;
  readonly name: ParameterName;
  readonly value: number;
  readonly form: ParameterForm;
  readonly onChange: (value: number) => void;
  readonly isInteger?: boolean;
}

/** A number within the parameter's limits, with the job's refusal of it as its error. */
export function ParameterField({ label, name, value, form, onChange, isInteger }: ParameterFieldProps): ReactElement {
  const { setFieldValidity } = form;
  // Unusable text goes away with the field, or when another control sets the value.
  useEffect(() => () => setFieldValidity(label, true), [label, value, setFieldValidity]);
  return (
    <NumberField
      label={label}
      value={value}
      {...PARAMETER_LIMITS[name]}
      isInteger={isInteger}
      error={form.getRefusal(name)}
      onChange={(nextValue) => {
        setFieldValidity(label, true);
        onChange(nextValue);
      }}
      onInvalid={() => setFieldValidity(label, false)}
    />
  );
}
