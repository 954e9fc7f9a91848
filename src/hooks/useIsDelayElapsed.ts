import { useEffect, useState } from 'react';

const APPEARANCE_DELAY_MS = 300;

/** False for a moment after mounting, so that the progress indicator of quick work does not flash. */
export function useIsDelayElapsed(): boolean {
  const [isElapsed, setIsElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsElapsed(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isElapsed;
}
