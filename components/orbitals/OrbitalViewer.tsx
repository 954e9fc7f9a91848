import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, WIDE_LAYOUT_WIDTH } from '../../context/theme';
import type { DatasetHeader, ProjectDocument } from '../../src/data/projects/types';
import { useLobes } from '../../src/hooks/useLobes';
import { addMoleculeBonds } from '../../src/utils/formats/molecule-bonds';
import type { OrbitalMetadata } from '../../src/utils/orbitals/dataset';
import { listFields, matchesStructure } from '../../src/utils/orbitals/field-list';
import { Notice } from '../common/Notice';
import { DetailHeader, Screen } from '../common/Screen';
import type { ViewportHandle } from '../viewport/types';
import { ControlPanel } from './ControlPanel';
import { ExportPictureButton } from './ExportPictureButton';
import { IsovalueControl } from './IsovalueControl';
import { LobeSwitches, type LobeVisibility } from './LobeSwitches';
import { describeContents, describeSource, getRowTitle } from './orbital-text';
import { OrbitalViewport } from './OrbitalViewport';
import { SurfaceStatus } from './SurfaceStatus';

interface OrbitalViewerProps {
  readonly document: ProjectDocument;
  readonly header: DatasetHeader<OrbitalMetadata>;
  readonly onRecalculate: () => void;
}

export function OrbitalViewer({ document, header, onRecalculate }: OrbitalViewerProps): ReactElement {
  const { project, structure } = document;
  const { metadata } = header;
  const { width, height } = useWindowDimensions();
  const viewportRef = useRef<ViewportHandle>(null);
  const list = useMemo(() => listFields(metadata), [metadata]);
  const [rowIndex, setRowIndex] = useState(list.initialRowIndex);
  const [chosenIsovalue, setChosenIsovalue] = useState<number | null>(null);
  const [visibility, setVisibility] = useState<LobeVisibility>({ positive: true, negative: true });

  const isEdited = useMemo(() => !matchesStructure(metadata, structure), [metadata, structure]);
  const molecule = useMemo(() => {
    if (!isEdited) return structure;
    return metadata.source === 'huckel' ? metadata.molecule : addMoleculeBonds(metadata.molecule);
  }, [isEdited, metadata, structure]);

  const row = list.rows[rowIndex];
  const { isovalues: range, isSigned } = row;
  const isChoiceInRange = chosenIsovalue !== null && chosenIsovalue >= range.min && chosenIsovalue <= range.max;
  const isovalue = isChoiceInRange ? chosenIsovalue : range.initial;
  const lobeState = useLobes(header, row.fieldIndex, isovalue);
  const { lobes } = lobeState;
  const isBesideView = width >= WIDE_LAYOUT_WIDTH || width > height;

  return (
    <Screen>
      <View style={[styles.fill, isBesideView && styles.columns]}>
        <View style={styles.fill}>
          <DetailHeader title="Orbitals" subtitle={`${project.name} · ${describeContents(metadata)}`}>
            <ExportPictureButton
              name={`${project.name} ${getRowTitle(row, list.hasBothSpins)}`}
              molecule={molecule}
              viewportRef={viewportRef}
              isDisabled={lobes?.fieldIndex !== row.fieldIndex}
            />
          </DetailHeader>
          {isEdited && (
            <Notice
              message="Atoms were edited. Showing the earlier geometry."
              action={metadata.source === 'huckel' ? { label: 'Recalculate', onPress: onRecalculate } : undefined}
              style={styles.notice}
            />
          )}
          <View style={styles.fill}>
            <OrbitalViewport
              ref={viewportRef}
              molecule={molecule}
              lobes={lobes}
              isBusy={lobeState.isBusy}
              visibility={visibility}
            />
            <SurfaceStatus state={lobeState} fieldIndex={row.fieldIndex} />
          </View>
        </View>
        <ControlPanel
          isBesideView={isBesideView}
          caption={describeSource(metadata)}
          list={list}
          selectedRowIndex={rowIndex}
          onSelect={setRowIndex}
        >
          <IsovalueControl range={range} isovalue={isovalue} isSigned={isSigned} onChange={setChosenIsovalue} />
          <LobeSwitches visibility={visibility} isSigned={isSigned} onChange={setVisibility} />
        </ControlPanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});
