import type { ReactElement } from 'react';

import type { IndexBasis } from '../../src/utils/analysis/miller-indices';
import { SwitchRow } from '../common/SwitchRow';

export const CONVENTIONAL_CELL_HINT = 'Indices refer to the conventional cell';

export function IndexBasisSwitch({
  value,
  onChange,
}: {
  value: IndexBasis;
  onChange: (value: IndexBasis) => void;
}): ReactElement {
  return (
    <SwitchRow
      label="This cell"
      description="Indices refer to the project’s own cell"
      isOn={value === 'cell'}
      onChange={(isOn) => onChange(isOn ? 'cell' : 'conventional')}
    />
  );
}
