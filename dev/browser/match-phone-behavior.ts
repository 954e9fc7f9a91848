import { TextInput } from 'react-native';

/** Closes gaps between react-native-web and a phone. */
export function matchPhoneBehavior(): void {
  // react-native-web has only the older name of this function.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

  // After a touch a browser clicks whatever is now under the finger, such as a dialog that the held button opened.
  document.addEventListener('touchend', (event) => {
    const button = event.target instanceof Element ? event.target.closest('[role="button"]') : null;
    const { clientX, clientY } = event.changedTouches[0];
    if (event.cancelable && button && !button.contains(document.elementFromPoint(clientX, clientY)))
      event.preventDefault();
  });

  // iOS breaks the lines of an AppText so that the last one is not a single short word.
  document.head.insertAdjacentHTML('beforeend', '<style>[dir="auto"] { text-wrap-style: pretty; }</style>');

  // A browser scrolls even a clipping view to reveal an element, such as a sheet that is still sliding in.
  const resetScroll = ({ target }: Event): void => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  };
  document.addEventListener('scroll', resetScroll, { capture: true });
}
