import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/services';
import { createStyles, RADII, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from '../../context/theme';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useJobResult } from '../../src/hooks/useComputeJob';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { useLatestResult } from '../../src/hooks/useLatestResult';
import { useCurrentProject, useProjectActions, useProjectState } from '../../src/hooks/useProject';
import { useWorkspaceActions } from '../../src/hooks/useWorkspace';
import { convertToSubscripts } from '../../src/utils/structure/composition';
import { getMainElement } from '../../src/utils/structure/structure';
import type { Plane } from '../../src/utils/structure/types';
import { computeBondHeight, placeAdsorbate } from '../../src/utils/surface/adsorbates';
import type { AdsorptionSite, AdsorptionSiteKind } from '../../src/utils/surface/adsorption-sites';
import type { PlaneSide } from '../../src/utils/surface/planes';
import { AppText } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { EmptyState, ErrorState } from '../common/EmptyState';
import { FormScrollView } from '../common/FormScrollView';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { DetailHeader, navigateBack, Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { showErrorToast, showToast } from '../common/toast';
import { AdsorbateForm, DEFAULT_ADSORBATE_CHOICE } from './AdsorbateForm';
import { SITE_MARKERS } from './site-markers';
import { SiteFilter } from './SiteFilter';
import { SurfaceCanvas } from './SurfaceCanvas';

const TITLE = 'Plane view';
const ALL_KINDS = Object.keys(SITE_MARKERS) as AdsorptionSiteKind[];
const SIDE_OPTIONS = [
  { value: 1, label: 'Above (+)' },
  { value: -1, label: 'Below (−)' },
] as const;

function PlaneView({
  document: { project, structure },
  plane,
}: {
  document: ProjectDocument;
  plane: Plane;
}): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { playHapticTick } = useServices();
  const { commitEdit } = useProjectActions();
  const { getStructure, stepHistory } = useWorkspaceActions();
  const undoCount = useProjectState((state) => state.undoStack.length);
  const [side, setSide] = useState<PlaneSide>();
  const [choice, setChoice] = useState(DEFAULT_ADSORBATE_CHOICE);
  const [hiddenKinds, setHiddenKinds] = useState<AdsorptionSiteKind[]>([]);
  /** One for each addition made here. Undo stops at the first, so that it cannot remove the plane itself. */
  const [messages, setMessages] = useState<string[]>([]);
  const { state, retryJob } = useJobResult(
    'mapSurface',
    useMemo(() => ({ structure, plane, side }), [structure, plane, side]),
  );
  const surface = useLatestResult(state);
  const kinds = useMemo(() => ALL_KINDS.filter((kind) => surface?.sites.some((site) => site.kind === kind)), [surface]);
  const shownKinds = useMemo(() => kinds.filter((kind) => !hiddenKinds.includes(kind)), [kinds, hiddenKinds]);

  function addAdsorbate(site: AdsorptionSite): void {
    if (!surface) return;
    if (!choice.isHeightValid) return showToast('Correct the height first.', 'error');
    const { adsorbate, usesBondLength } = choice;
    const height = usesBondLength ? computeBondHeight(site, adsorbate.anchor) : choice.heightAngstrom;
    const formula = convertToSubscripts(adsorbate.formula);
    try {
      const { patch, nearestAtom } = placeAdsorbate(getStructure(), surface.frame, site, adsorbate, height);
      commitEdit(`Add ${formula}`, patch);
      playHapticTick();
      const distanceText = nearestAtom
        ? ` Nearest\u00a0${getMainElement(nearestAtom.site)}:\u00a0${nearestAtom.distance.toFixed(2)}\u00a0Å.`
        : '';
      setMessages([
        ...messages,
        `Added ${formula} on ${SITE_MARKERS[site.kind].phrase}, ${height.toFixed(2)} Å above it.${distanceText}`,
      ]);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function undoAddition(): void {
    stepHistory('undo');
    setMessages(messages.slice(0, -1));
  }

  function renderSurface(): ReactElement {
    if (state.status === 'failed')
      return <ErrorState title="Could not show this plane" error={state.error} onRetry={retryJob} />;
    if (!surface) return <LoadingState label="Finding adsorption sites…" onCancel={navigateBack} />;
    return <SurfaceCanvas key={surface.side} surface={surface} kinds={shownKinds} onSiteTap={addAdsorbate} />;
  }

  // The surface and the controls' color run under the system bars, for which the screen has left room.
  const extension = {
    marginLeft: -insets.left,
    marginRight: -insets.right,
    marginBottom: keyboardHeight - insets.bottom,
  };
  const controlsPadding = {
    paddingLeft: SCREEN_MARGIN + (isWide ? 0 : insets.left),
    paddingRight: SCREEN_MARGIN + insets.right,
    paddingBottom: 8 + (keyboardHeight > 0 ? 0 : insets.bottom),
  };
  return (
    <>
      <DetailHeader title={TITLE} subtitle={project.name}>
        <IconButton
          label="Undo"
          icon={ICONS.undo}
          isDisabled={messages.length === 0 || undoCount === 0}
          onPress={undoAddition}
        />
        <Button label="Done" variant="plain" isCompact onPress={navigateBack} />
      </DetailHeader>
      <View style={[styles.body, isWide && styles.wideBody, extension]}>
        <View style={styles.body}>{renderSurface()}</View>
        <FormScrollView
          style={isWide ? [styles.sideControls, { width: SIDE_PANEL_WIDTH + insets.right }] : styles.controls}
          contentContainerStyle={[styles.controlsContent, controlsPadding]}
        >
          <SiteFilter kinds={kinds} hiddenKinds={hiddenKinds} onChange={setHiddenKinds} />
          <AdsorbateForm choice={choice} onChange={setChoice} />
          <SegmentedControl<PlaneSide>
            label="Side of the plane"
            options={SIDE_OPTIONS}
            value={side ?? surface?.side ?? 1}
            onChange={setSide}
          />
          <AppText variant="secondary" role="status" aria-live="polite" style={styles.status}>
            {messages.at(-1) ??
              `Tap a site to add ${convertToSubscripts(choice.adsorbate.formula)}. Drag to pan and pinch to zoom.`}
          </AppText>
        </FormScrollView>
      </View>
    </>
  );
}

export function PlaneViewScreen(): ReactElement {
  const { planeId } = useLocalSearchParams<{ planeId: string }>();
  const document = useCurrentProject();
  const plane = document?.structure.planes.find(({ id }) => String(id) === planeId);
  return (
    <Screen>
      {document && plane ? (
        <PlaneView key={`${document.project.id} ${plane.id}`} document={document} plane={plane} />
      ) : (
        <>
          <DetailHeader title={TITLE} />
          <EmptyState
            icon={ICONS.plane}
            title="No plane to show"
            message="In the Workspace, select three atoms and define a plane, or cut a surface."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  wideBody: { flexDirection: 'row' },
  controls: {
    flexGrow: 0,
    maxHeight: '62%',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  sideControls: { flexGrow: 0, backgroundColor: colors.surface },
  controlsContent: { paddingTop: 6, gap: 8 },
  status: { minHeight: 36 },
}));
