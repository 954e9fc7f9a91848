import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { createEmptyPlot, usePlot } from '../../../src/hooks/usePlot';
import type { ParameterForm } from '../../../src/hooks/useToolJob';
import { buildRdfPlot, pickBin } from '../../../src/utils/analysis/figures/rdf-plot';
import {
  computeRdfCurve,
  formatKindPair,
  listKindPairs,
  type PairHistogram,
} from '../../../src/utils/analysis/radial-distribution';
import { findNearestIndex, revealValue } from '../../../src/utils/figure/range';
import { Chip } from '../../common/Chip';
import { FieldRow } from '../../common/FieldRow';
import { ICONS } from '../../common/icons';
import { OptionDialog } from '../../common/OptionDialog';
import { Plot } from '../../plot/Plot';
import { FigureCard, ToolbarSpacer } from '../FigureCard';
import { ParameterField } from '../ParameterField';
import { ToolLayout } from '../ToolLayout';
import { buildRdfReport } from './rdf-report';

interface RdfViewProps {
  readonly session: ToolSession<'rdf' | 'traj'>;
  readonly form: ParameterForm;
  readonly histogram: PairHistogram | null;
  /** Shown while `histogram` is null. */
  readonly status: ReactElement;
  /** False while a histogram is shown that the parameters have already moved on from. */
  readonly canSave?: boolean;
  /** For a trajectory: which frames the histogram counts, and the controls that choose them. */
  readonly frameText?: string;
  readonly leadingFields?: ReactNode;
  readonly toolbarControl?: ReactNode;
  readonly footer?: ReactNode;
}

const TOTAL_LABEL = 'Total';
const COLUMNS = [{ title: 'r (Å)' }, { title: 'g(r)' }, { title: 'n(r)' }];

/** The fields, plot and table of a radial distribution function, of a structure or of a trajectory. */
export function RdfView(props: RdfViewProps): ReactElement {
  const { session, form, histogram, frameText, canSave = true } = props;
  const { rMaxAngstrom, binWidthAngstrom } = session.parameters;
  const { pairLabel, showsCoordination } = session.display;
  const [isPairListOpen, setIsPairListOpen] = useState(false);
  const [selectedR, setSelectedR] = useState<number | null>(null);

  const { pairLabels, shownLabel, curve, spec } = useMemo(() => {
    if (!histogram) return { pairLabels: [], shownLabel: pairLabel, spec: createEmptyPlot([0, rMaxAngstrom]) };
    const pairs = histogram.kinds.length > 1 ? listKindPairs(histogram) : [];
    const labels = pairs.map((pair) => formatKindPair(histogram, pair));
    const pair = pairs.find((_, index) => labels[index] === pairLabel) ?? null;
    const pairCurve = computeRdfCurve(histogram, pair);
    const title = [pair ? pairLabel : 'total', frameText].filter(Boolean).join(', ');
    return {
      pairLabels: labels,
      shownLabel: pair && pairLabel,
      curve: pairCurve,
      spec: buildRdfPlot(pairCurve, { rMaxAngstrom, binWidthAngstrom }, title, showsCoordination),
    };
  }, [histogram, pairLabel, frameText, rMaxAngstrom, binWidthAngstrom, showsCoordination]);
  // The table leaves out the empty bins between the shells of a crystal.
  const rowBins = useMemo(() => curve?.g.flatMap((g, bin) => (g > 0 ? bin : [])) ?? [], [curve]);
  const selectedBin = curve && selectedR !== null ? findNearestIndex(curve.r, selectedR) : null;
  const selectedRow = rowBins.indexOf(selectedBin ?? -1);
  const plot = usePlot(spec, selectedBin === null ? undefined : curve?.r[selectedBin]);

  const getCells = (bin: number): string[] =>
    curve ? [curve.r[bin].toFixed(3), curve.g[bin].toFixed(3), curve.coordination[bin].toFixed(2)] : [];
  function describeBin(bin: number): string {
    const [r, g, coordination] = getCells(bin);
    return `r ${r} Å · g ${g} · n ${coordination}`;
  }
  function selectRow(rowIndex: number): void {
    const r = (rowBins[rowIndex] + 0.5) * binWidthAngstrom;
    setSelectedR(r);
    plot.updateRange((range, limits) => revealValue(range, r, limits));
  }

  const fields = (
    <>
      {props.leadingFields}
      <FieldRow>
        <ParameterField
          label="r max (Å)"
          name="rMaxAngstrom"
          value={rMaxAngstrom}
          form={form}
          onChange={(value) => session.changeParameters({ rMaxAngstrom: value })}
        />
        <ParameterField
          label="Bin width (Å)"
          name="binWidthAngstrom"
          value={binWidthAngstrom}
          form={form}
          onChange={(value) => session.changeParameters({ binWidthAngstrom: value })}
        />
      </FieldRow>
    </>
  );
  const toolbar = (
    <>
      <Chip
        label={shownLabel ?? TOTAL_LABEL}
        accessibilityLabel={`Pair: ${shownLabel ?? TOTAL_LABEL}`}
        trailingIcon={ICONS.chevronDown}
        isDisabled={pairLabels.length === 0}
        onPress={() => setIsPairListOpen(true)}
        style={{ flexShrink: 1 }}
      />
      <Chip
        label="n(r)"
        accessibilityLabel="Running coordination number"
        isSelected={showsCoordination}
        onPress={() => session.changeDisplay({ showsCoordination: !showsCoordination })}
      />
      <ToolbarSpacer />
      {props.toolbarControl}
    </>
  );
  return (
    <>
      <ToolLayout
        session={session}
        fields={fields}
        figureHeight={props.footer ? 372 : 330}
        figure={
          <FigureCard
            toolbar={toolbar}
            readout={selectedBin === null ? null : describeBin(selectedBin)}
            hint={curve && 'Drag to read values, or pinch to zoom'}
            footer={props.footer}
          >
            {curve ? (
              <Plot
                label="Radial distribution function"
                plot={plot}
                onTouch={(r, tolerance) => setSelectedR(curve.r[pickBin(curve, r, tolerance)])}
              />
            ) : (
              props.status
            )}
          </FigureCard>
        }
        table={{
          columns: COLUMNS,
          rowCount: rowBins.length,
          getCells: (rowIndex) => getCells(rowBins[rowIndex]),
          selectedIndex: selectedRow < 0 ? null : selectedRow,
          onSelect: selectRow,
        }}
        report={
          histogram && canSave
            ? buildRdfReport(histogram, { rMaxAngstrom, binWidthAngstrom, frameText }, plot.buildFigure)
            : null
        }
      />
      {isPairListOpen && (
        <OptionDialog
          title="Pair"
          options={[TOTAL_LABEL, ...pairLabels].map((label) => ({
            value: label,
            label,
            description: describePair(label),
          }))}
          selectedValue={shownLabel ?? TOTAL_LABEL}
          onSelect={(label) => session.changeDisplay({ pairLabel: label === TOTAL_LABEL ? null : label })}
          onClose={() => setIsPairListOpen(false)}
        />
      )}
    </>
  );
}

function describePair(label: string): string {
  const [center, neighbor] = label.split('–');
  return neighbor ? `${neighbor} around ${center}` : 'Any atom around any atom';
}
