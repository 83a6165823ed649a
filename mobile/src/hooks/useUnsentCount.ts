import { useUnsentMutations } from './useMutationQueue';
import { useUnsentUploads } from './useUploads';

/** The number of entries that exist only on this phone. */
export function useUnsentCount(): number {
  return useUnsentMutations().length + useUnsentUploads().length;
}
