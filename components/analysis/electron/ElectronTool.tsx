import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { useResultSelection } from '../../../src/hooks/useResultSelection';
import { useToolJob } from '../../../src/hooks/useToolJob';
import {
  computeCameraConstant,
  computeDetectorEdgeG,
  computeElectronWavelength,
} from '../../../src/utils/analysis/electron-optics';
import { tabulateSpots } from '../../../src/utils/analysis/export/result-tables';
import { buildSpotFigure, type SpotView } from '../../../src/utils/analysis/figures/spot-figure';
import { INITIAL_SPOT_ZOOM } from '../../../src/utils/analysis/figures/spot-zoom';
import type { FigureBuilder } from '../../../src/utils/figure/figure';
import { isCrystal } from '../../../src/utils/structure/structure';
import { formatIndices } from '../../../src/utils/text/index-text';
import { FieldRow } from '../../common/FieldRow';
import { PickerField } from '../../common/SelectField';
import { FigureCard } from '../FigureCard';
import { CONVENTIONAL_CELL_HINT } from '../IndexBasisSwitch';
import { CardMessage, JobStatus } from '../JobStatus';
import { ParameterField } from '../ParameterField';
import { ToolLayout } from '../ToolLayout';
import { describeSpots, formatSpotCells, SPOT_COLUMNS } from './spot-text';
import { SpotPattern } from './SpotPattern';
import { ZoneAxisPanel } from './ZoneAxisPanel';

/** In half-widths of the detector: how far the pattern is calculated, to fill a view that is wider than it is high. */
const PATTERN_RADIUS = 1.6;
const PICOMETERS_PER_ANGSTROM = 100;

export function ElectronTool({ session }: { session: ToolSession<'ed'> }): ReactElement {
  const { parameters, changeParameters } = session;
  const { zoneAxis, indexBasis, cameraLengthMm, voltageKilovolts } = parameters;
  const { structure } = session.document;
  const input = useMemo(
    () =>
      isCrystal(structure)
        ? { crystal: structure, parameters: { ...parameters, gMax: PATTERN_RADIUS * computeDetectorEdgeG(parameters) } }
        : null,
    [structure, parameters],
  );
  const job = useToolJob('computeElectronPattern', input, session.savedResult?.result);
  const { result: pattern, form } = job;
  const [selectedIndices, setSelectedIndices] = useResultSelection<readonly number[]>(pattern);
  const [zoom, setZoom] = useState(INITIAL_SPOT_ZOOM);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const axisText = `[${formatIndices(zoneAxis)}]`;
  const wavelengthAngstrom = computeElectronWavelength(voltageKilovolts);
  const caption = `${axisText} · ${voltageKilovolts} kV · λ ${(PICOMETERS_PER_ANGSTROM * wavelengthAngstrom).toFixed(3)} pm`;
  const view = useMemo(
    (): SpotView => ({
      spots: pattern?.spots ?? [],
      indexBasis: parameters.indexBasis,
      edgeG: computeDetectorEdgeG(parameters),
      zoom,
      cameraConstant: computeCameraConstant(parameters),
      caption,
      selectedIndices: selectedIndices ?? [],
    }),
    [pattern, parameters, zoom, caption, selectedIndices],
  );
  const buildFigure = useCallback<FigureBuilder>((size, palette) => buildSpotFigure(view, size, palette), [view]);
  const { spots } = view;

  function selectSpot(index: number | null): void {
    setSelectedIndices(
      index === null ? null : [...view.selectedIndices.filter((other) => other !== index).slice(-1), index],
    );
  }

  function renderFigure(): ReactElement {
    if (!pattern) return <JobStatus job={job} />;
    if (spots.length === 0)
      return (
        <CardMessage
          title="No spots on the detector"
          message="Shorten the camera length, or choose a zone axis with smaller indices."
        />
      );
    return <SpotPattern view={view} buildFigure={buildFigure} onZoom={setZoom} onSelect={selectSpot} />;
  }

  const fields = (
    <FieldRow weights={[20, 22, 21]}>
      <PickerField
        label="Zone axis"
        valueText={axisText}
        error={form.getRefusal('zoneIndex')}
        onPress={() => setIsPanelOpen(true)}
      />
      <ParameterField
        label="Camera (mm)"
        name="cameraLengthMm"
        value={cameraLengthMm}
        form={form}
        onChange={(value) => changeParameters({ cameraLengthMm: value })}
      />
      <ParameterField
        label="Voltage (kV)"
        name="voltageKilovolts"
        value={voltageKilovolts}
        form={form}
        onChange={(value) => changeParameters({ voltageKilovolts: value })}
      />
    </FieldRow>
  );
  const usesOtherCell = pattern?.isCellConventional === false && indexBasis === 'conventional';
  const hint = usesOtherCell ? CONVENTIONAL_CELL_HINT : 'Tap two spots for their angle';
  return (
    <>
      <ToolLayout
        session={session}
        fields={fields}
        figureHeight={344}
        figure={
          <FigureCard readout={describeSpots(view)} hint={spots.length === 0 ? null : hint}>
            {renderFigure()}
          </FigureCard>
        }
        table={{
          columns: SPOT_COLUMNS,
          rowCount: spots.length,
          getCells: (index) => formatSpotCells(view, index),
          selectedIndex: selectedIndices?.at(-1),
          onSelect: selectSpot,
        }}
        report={
          pattern && spots.length > 0
            ? {
                result: pattern,
                description: `${axisText} · ${voltageKilovolts} kV · ${cameraLengthMm} mm`,
                name: 'Spots',
                parameters: [
                  ['zone_axis', `[${zoneAxis.join(' ')}]`],
                  ['index_basis', indexBasis],
                  ['voltage_kv', voltageKilovolts],
                  ['wavelength_angstrom', wavelengthAngstrom],
                  ['camera_length_mm', cameraLengthMm],
                ],
                tables: [
                  {
                    name: 'Spots',
                    description: 'hkl, d, intensity and position on the detector',
                    tabulate: () => tabulateSpots(spots, indexBasis, view.cameraConstant),
                  },
                ],
                buildFigure,
                isSquare: true,
              }
            : null
        }
      />
      {isPanelOpen && <ZoneAxisPanel session={session} form={form} onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}
