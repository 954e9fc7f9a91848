import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, RADII } from '../../context/theme';
import type { ProjectSummary } from '../../src/data/projects/types';
import type { Thumbnail } from '../../src/utils/scene/thumbnail';
import { convertToSubscripts } from '../../src/utils/structure/composition';
import { formatRelativeDate } from '../../src/utils/text/date-text';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { getCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { StructureThumbnail } from '../thumbnail/StructureThumbnail';
import { PROJECT_ACTIONS, type ProjectAction } from './project-actions';

const THUMBNAIL_SIZE = 72;

interface ProjectRowProps {
  readonly summary: ProjectSummary;
  readonly isBusy: boolean;
  readonly onAction: (action: ProjectAction, summary: ProjectSummary) => void;
}

/** A damaged thumbnail must not take the list down with it. */
function parseThumbnail(thumbnailJson: string | null): Thumbnail | null {
  try {
    const thumbnail: Thumbnail | null = JSON.parse(thumbnailJson ?? 'null');
    return thumbnail?.shapes.every(({ color }) => typeof color === 'string') ? thumbnail : null;
  } catch {
    return null;
  }
}

export const ProjectRow = memo(function ProjectRow({ summary, isBusy, onAction }: ProjectRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { name, kind, formula, siteCount, updatedAt, thumbnailJson } = summary;
  const thumbnail = useMemo(() => parseThumbnail(thumbnailJson), [thumbnailJson]);
  const contents = [convertToSubscripts(formula), formatCount(siteCount, 'atom')].filter(Boolean).join(' · ');
  const kindAndDate = `${kind === 'crystal' ? 'Crystal' : 'Molecule'} · ${formatRelativeDate(updatedAt)}`;

  function runSwipeAction(action: ProjectAction): void {
    swipeableRef.current?.close();
    onAction(action, summary);
  }

  const renderActions = (): ReactElement => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      {PROJECT_ACTIONS.map(({ value, label, icon, isDestructive }) => (
        <Touchable
          key={value}
          label={label}
          onPress={() => runSwipeAction(value)}
          style={[styles.action, isDestructive && styles.destructiveAction]}
        >
          <Icon path={icon} color={isDestructive ? 'onError' : 'text'} />
          <AppText
            variant="tool"
            color={isDestructive ? 'onError' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.card}>
        <Touchable
          label={`${name}, ${contents}, ${kindAndDate}`}
          accessibilityActions={PROJECT_ACTIONS.map(({ value, label }) => ({ name: value, label }))}
          onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as ProjectAction, summary)}
          onPress={() => !isSwiped && onAction('open', summary)}
          onLongPress={() => !isSwiped && onAction('menu', summary)}
          style={styles.content}
        >
          {thumbnail ? (
            <StructureThumbnail thumbnail={thumbnail} size={THUMBNAIL_SIZE} />
          ) : (
            <View style={styles.missingThumbnail}>
              <Icon path={ICONS[kind]} size={30} color="secondaryText" />
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant="heading" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="table" numberOfLines={1} ellipsizeMode="middle" style={styles.contents}>
              {contents}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {kindAndDate}
            </AppText>
          </View>
          {isBusy && <Spinner />}
        </Touchable>
      </View>
    </Swipeable>
  );
});

const useStyles = createStyles((theme) => ({
  card: getCardStyle(theme),
  content: { padding: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  missingThumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.surfaceVariant,
  },
  texts: { flex: 1 },
  contents: { fontVariant: [] },
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    width: 68,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: theme.colors.surfaceVariant,
  },
  destructiveAction: { backgroundColor: theme.colors.error },
}));
