import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The open modal overlays, from bottom to top. */
const modalStore = createStore<{ overlayIds: readonly string[] }>(() => ({ overlayIds: [] }));

/** Puts an overlay above the others, and returns the function that removes it. */
export function registerModal(overlayId: string): () => void {
  modalStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () => modalStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
}

interface ModalBackgroundProps extends ViewProps {
  /** The view stays accessible while this overlay is the top one. */
  readonly overlayId?: string;
}

/**
 * A view that screen readers skip while a modal overlay covers it. `aria-modal` alone is not enough: Android ignores
 * it, and iOS hides only its siblings, of which a portal's content has none.
 */
export function ModalBackground({ overlayId, ...viewProps }: ModalBackgroundProps): ReactElement {
  const isCovered = useStore(modalStore, ({ overlayIds }) => overlayIds.length > 0 && overlayIds.at(-1) !== overlayId);
  return (
    <View
      // Otherwise a change of `isCovered` would move the native children to another parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
