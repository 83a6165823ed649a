import { useUnsentMutations } from './useMutationQueue';

/** The number of entries that exist only on this phone. */
export function useUnsentCount(): number {
  return useUnsentMutations().length;
}
