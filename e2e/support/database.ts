import { Client } from 'pg';

import { getDatabaseUrl } from './environment';

/** Run SQL as the tables' owner, for state that the API cannot set. */
export async function runSql(sql: string, values: unknown[] = []) {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function expireTrial(clinicId: string) {
  await runSql("UPDATE clinics SET trial_ends_at = now() - interval '1 hour' WHERE id = $1", [
    clinicId,
  ]);
}
