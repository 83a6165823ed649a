import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './apiClient';
import { runSql } from './database';

/** Insert "Hasta 0001" and its successors. The lower the number, the less recently active. */
export async function insertPatients({ me }: ApiClient, patientCount: number) {
  await runSql(
    `INSERT INTO patients (clinic_id, id, full_name, search_text, search_digits, clinical_notes,
       last_active_at, created_by, created_at, updated_at)
     SELECT $1, gen_random_uuid(), 'Hasta ' || digits, 'hasta ' || digits, digits, '',
       now() - ($3 - number) * interval '1 hour', $2, now(), now()
     FROM generate_series(1, $3::int) AS number, to_char(number, 'FM0000') AS digits`,
    [me.clinic.id, me.member.id, patientCount],
  );
}

/** Wait until the offline index has been stored, so that a restart keeps it. */
export async function waitForPatientIndex(page: Page) {
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('cache/patientIndex');
}
