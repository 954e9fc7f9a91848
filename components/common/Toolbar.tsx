import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of `ToolButton`s. */
export function Toolbar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Card style={[styles.toolbar, style]} {...viewProps} />;
}

interface ToolButtonProps {
  /** What a screen reader announces. */
  readonly label: string;
  /** Shown under the icon. */
  readonly caption?: string;
  readonly icon: string;
  readonly role?: 'button' | 'radio';
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function ToolButton({
  label,
  caption,
  icon,
  role = 'button',
  isSelected,
  onPress,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'secondaryText';
  return (
    <Touchable
      label={label}
      role={role}
      {...(role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      onPress={onPress}
      style={[styles.button, caption !== undefined && styles.captionedButton, isSelected && styles.selected]}
    >
      <Icon path={icon} size={21} color={color} />
      {caption !== undefined && (
        <AppText variant="tool" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', padding: 4 },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captionedButton: { flexGrow: 1, flexShrink: 1, minHeight: 52, paddingHorizontal: 3, gap: 3 },
  selected: { backgroundColor: colors.primaryContainer },
}));
