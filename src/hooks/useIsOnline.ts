import { useEffect, useState } from 'react';

import { useServices } from '../../context/services';

/** For notices only. Each request checks the connection again. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void connectivity.checkIsOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
