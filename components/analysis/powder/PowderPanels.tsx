/** The panels that set a powder pattern's parameters. They leave the plot in sight, and apply each change at once. */
import type { ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import type { ParameterForm } from '../../../src/hooks/useToolJob';
import { ANODES, findAnode } from '../../../src/utils/analysis/anodes';
import { Chip, ChipRow } from '../../common/Chip';
import { FieldRow } from '../../common/FieldRow';
import { Panel } from '../../common/Panel';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SwitchRow } from '../../common/SwitchRow';
import { IndexBasisSwitch } from '../IndexBasisSwitch';
import { ParameterField } from '../ParameterField';

export interface PowderPanelProps {
  readonly session: ToolSession<'xrd'>;
  readonly form: ParameterForm;
  readonly onClose: () => void;
}

const RADIATION_OPTIONS = [
  { value: 'xray', label: 'X-rays' },
  { value: 'neutron', label: 'Neutrons' },
] as const;
const SHAPE_OPTIONS = [
  { value: 'gaussian', label: 'Gaussian' },
  { value: 'pseudoVoigt', label: 'Pseudo-Voigt' },
  { value: 'lorentzian', label: 'Lorentzian' },
] as const;

interface PowderFieldProps extends Omit<PowderPanelProps, 'onClose'> {
  readonly label: string;
  readonly name: 'wavelengthAngstrom' | 'twoThetaMinDegrees' | 'twoThetaMaxDegrees' | 'fwhmDegrees' | 'bFactor';
}

function PowderField({ label, name, session, form }: PowderFieldProps): ReactElement {
  return (
    <ParameterField
      label={label}
      name={name}
      value={session.parameters[name]}
      form={form}
      onChange={(value) => session.changeParameters({ [name]: value })}
    />
  );
}

export function RadiationPanel({ session, form, onClose }: PowderPanelProps): ReactElement {
  const { parameters, changeParameters } = session;
  const isXray = parameters.radiation === 'xray';
  const selectedAnode = findAnode(parameters.wavelengthAngstrom);
  return (
    <Panel title="Radiation" isModal={false} onClose={onClose}>
      <SegmentedControl
        label="Radiation"
        options={RADIATION_OPTIONS}
        value={parameters.radiation}
        onChange={(radiation) => changeParameters({ radiation })}
      />
      {isXray && (
        <ChipRow>
          {ANODES.map((anode) => (
            <Chip
              key={anode.element}
              label={anode.element}
              accessibilityLabel={`${anode.element} Kα`}
              isSelected={anode === selectedAnode}
              onPress={() => changeParameters({ wavelengthAngstrom: anode.alpha1Angstrom })}
            />
          ))}
        </ChipRow>
      )}
      <PowderField label="Wavelength (Å)" name="wavelengthAngstrom" session={session} form={form} />
      {isXray ? (
        <SwitchRow
          label="Add Kα₂"
          description={
            selectedAnode ? `${selectedAnode.alpha2Angstrom} Å, at half the intensity` : 'Choose an anode first'
          }
          isOn={parameters.hasAlpha2 && selectedAnode !== undefined}
          isDisabled={!selectedAnode}
          onChange={(hasAlpha2) => changeParameters({ hasAlpha2 })}
        />
      ) : (
        <SwitchRow
          label="Deuterated sample"
          description="Hydrogen sites scatter as deuterium"
          isOn={parameters.isDeuterated}
          onChange={(isDeuterated) => changeParameters({ isDeuterated })}
        />
      )}
    </Panel>
  );
}

export function RangePanel({ session, form, onClose }: PowderPanelProps): ReactElement {
  return (
    <Panel title="2θ range" isModal={false} onClose={onClose}>
      <FieldRow>
        <PowderField label="From (°)" name="twoThetaMinDegrees" session={session} form={form} />
        <PowderField label="To (°)" name="twoThetaMaxDegrees" session={session} form={form} />
      </FieldRow>
    </Panel>
  );
}

export function OptionsPanel({ session, form, onClose }: PowderPanelProps): ReactElement {
  return (
    <Panel title="Pattern options" isModal={false} onClose={onClose}>
      <SegmentedControl
        label="Peak shape"
        options={SHAPE_OPTIONS}
        value={session.parameters.peakShape}
        onChange={(peakShape) => session.changeParameters({ peakShape })}
      />
      <FieldRow>
        <PowderField label="Width, FWHM (°)" name="fwhmDegrees" session={session} form={form} />
        <PowderField label="Overall B (Å²)" name="bFactor" session={session} form={form} />
      </FieldRow>
      <IndexBasisSwitch
        value={session.display.indexBasis}
        onChange={(indexBasis) => session.changeDisplay({ indexBasis })}
      />
    </Panel>
  );
}
