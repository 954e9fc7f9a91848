import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, RADII } from '../../context/theme';
import type { ProjectSummary } from '../../src/data/projects/types';
import { convertToSubscripts } from '../../src/utils/structure/composition';
import { formatRelativeDate } from '../../src/utils/text/date-text';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { getCardStyle } from '../common/Card';
import { blockSecondTap } from '../common/DoubleTapGuard';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { PROJECT_ACTIONS, type ProjectAction } from './project-actions';
import { ProjectPicture } from './ProjectPicture';

interface ProjectCardProps {
  readonly summary: ProjectSummary;
  /** Puts a large picture above the name, instead of a small one beside it. */
  readonly isLarge: boolean;
  readonly isBusy: boolean;
  readonly onAction: (action: ProjectAction, summary: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCard({
  summary,
  isLarge,
  isBusy,
  onAction,
}: ProjectCardProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { name, kind, formula, siteCount, updatedAt } = summary;
  const contents = [convertToSubscripts(formula), formatCount(siteCount, 'atom')].filter(Boolean).join(' · ');
  const kindAndDate = `${kind === 'crystal' ? 'Crystal' : 'Molecule'} · ${formatRelativeDate(updatedAt)}`;

  function runSwipeAction(action: ProjectAction): void {
    // Duplicate can finish between the two taps of a double tap.
    blockSecondTap();
    swipeableRef.current?.close();
    onAction(action, summary);
  }

  const renderActions = (): ReactElement => (
    <View aria-hidden={!isSwiped} style={[styles.actions, !isLarge && styles.actionRow]}>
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
          style={isLarge ? styles.largeContent : styles.content}
        >
          <ProjectPicture summary={summary} isLarge={isLarge} />
          <View style={[styles.caption, isLarge && styles.largeCaption]}>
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
          </View>
        </Touchable>
      </View>
    </Swipeable>
  );
});

const useStyles = createStyles((theme) => ({
  card: getCardStyle(theme),
  content: { padding: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  largeContent: { padding: 8, paddingBottom: 12, gap: 10 },
  caption: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  largeCaption: { paddingHorizontal: 6 },
  texts: { flex: 1 },
  contents: { fontVariant: [] },
  actions: { gap: 6, paddingLeft: 6 },
  actionRow: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    width: 68,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: theme.colors.surfaceVariant,
  },
  destructiveAction: { backgroundColor: theme.colors.error },
}));
