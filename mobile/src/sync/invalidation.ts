import { queryClient, type QueryRoot } from '@/api/queryClient';

// A write's response and its live event arrive within this time, and then share one refetch.
const COALESCING_DELAY_MS = 150;

/** The queries that a write to each entity can change. */
const AFFECTED_ROOTS = {
  transaction: [
    'transactions',
    'reports',
    'charges',
    'patients',
    'notifications',
    'recurringRules',
  ],
  patient: ['patients', 'transactions', 'appointments', 'charges', 'photos'],
  appointment: ['appointments', 'photos', 'patients'],
  charge: ['charges', 'patients', 'transactions'],
  photo: ['photos', 'transactions', 'patients', 'appointments', 'charges'],
  shortcut: ['shortcuts', 'transactions', 'charges'],
  recurring_rule: ['recurringRules', 'transactions', 'reports'],
  member: ['members', 'me'],
  profile: ['members', 'me'],
  clinic: ['me', 'transactions', 'appointments', 'reports'],
  export: [],
  passkey: ['passkeys'],
  auth_session: ['sessions'],
} satisfies Record<string, QueryRoot[]>;

export type ChangedEntity = keyof typeof AFFECTED_ROOTS;

const staleRoots = new Set<QueryRoot>();
const refetchingRoots = new Set<QueryRoot>();

/** Refetch the root's active queries. A burst of calls causes few requests, and cancels none. */
export async function invalidateRoot(root: QueryRoot): Promise<void> {
  staleRoots.add(root);
  if (refetchingRoots.has(root)) {
    return;
  }
  refetchingRoots.add(root);
  while (staleRoots.has(root)) {
    await new Promise((resolve) => setTimeout(resolve, COALESCING_DELAY_MS));
    staleRoots.delete(root);
    // A running request may have started before the change, so it is awaited and then repeated.
    const running = { queryKey: [root], fetchStatus: 'fetching' } as const;
    await queryClient.refetchQueries(running, { cancelRefetch: false });
    await queryClient.invalidateQueries({ queryKey: [root] });
  }
  refetchingRoots.delete(root);
}

export function invalidateEntity(entity: ChangedEntity): void {
  // A newer server may announce an entity that this build does not know.
  const roots: QueryRoot[] = ['activity', ...(AFFECTED_ROOTS[entity] ?? [])];
  roots.forEach(invalidateRoot);
}

export async function invalidateAllQueries(): Promise<void> {
  const queries = queryClient.getQueryCache().getAll();
  const roots = new Set(queries.map((query) => query.queryKey[0]));
  await Promise.all([...roots].map(invalidateRoot));
}
