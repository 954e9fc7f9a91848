import type { ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import type { ParameterForm } from '../../../src/hooks/useToolJob';
import { areVectorsEqual, mapVector, type Vector3 } from '../../../src/utils/geometry/vector';
import { formatCompactIndices } from '../../../src/utils/text/index-text';
import { Chip, ChipRow } from '../../common/Chip';
import { FieldRow } from '../../common/FieldRow';
import { Panel } from '../../common/Panel';
import { IndexBasisSwitch } from '../IndexBasisSwitch';
import { ParameterField } from '../ParameterField';

interface ZoneAxisPanelProps {
  readonly session: ToolSession<'ed'>;
  readonly form: ParameterForm;
  readonly onClose: () => void;
}

const COMMON_AXES: readonly Vector3[] = [
  [0, 0, 1],
  [1, 0, 0],
  [0, 1, 0],
  [1, 1, 0],
  [1, 1, 1],
  [1, 1, 2],
  [1, 2, 0],
];

export function ZoneAxisPanel({ session, form, onClose }: ZoneAxisPanelProps): ReactElement {
  const { parameters, changeParameters } = session;
  const { zoneAxis } = parameters;
  return (
    <Panel title="Zone axis" isModal={false} onClose={onClose}>
      <ChipRow>
        {COMMON_AXES.map((axis) => (
          <Chip
            key={axis.join()}
            label={`[${formatCompactIndices(axis)}]`}
            isSelected={areVectorsEqual(axis, zoneAxis)}
            onPress={() => changeParameters({ zoneAxis: axis })}
          />
        ))}
      </ChipRow>
      <FieldRow>
        {['u', 'v', 'w'].map((label, axis) => (
          <ParameterField
            key={label}
            label={label}
            name="zoneIndex"
            isInteger
            value={zoneAxis[axis]}
            form={form}
            onChange={(value) =>
              changeParameters({ zoneAxis: mapVector(zoneAxis, (index, other) => (other === axis ? value : index)) })
            }
          />
        ))}
      </FieldRow>
      <IndexBasisSwitch value={parameters.indexBasis} onChange={(indexBasis) => changeParameters({ indexBasis })} />
    </Panel>
  );
}
