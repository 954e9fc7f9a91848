import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/services';

/** A remembered on/off setting. The value is undefined until it has loaded, and `defaultValue` if none is stored. */
export function useStoredFlag(key: string, defaultValue: boolean): [boolean | undefined, (value: boolean) => void] {
  const { settings } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['setting', key];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: async () => ((await settings.getItem(key)) ?? String(defaultValue)) === 'true',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const setValue = (value: boolean): void => {
    queryClient.setQueryData(queryKey, value);
    // If the write fails, the value still holds until the app restarts.
    settings.setItem(key, String(value)).catch(() => undefined);
  };
  return [data ?? (isError ? false : undefined), setValue];
}
