import { TextInput } from 'react-native';

/** Closes gaps between react-native-web and a phone. */
export function matchPhoneBehavior(): void {
  // react-native-web has only the older name of this function.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

  // A browser scrolls even a clipping view to reveal an element, such as a sheet that is still sliding in.
  const resetScroll = ({ target }: Event): void => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  };
  document.addEventListener('scroll', resetScroll, { capture: true });
}
