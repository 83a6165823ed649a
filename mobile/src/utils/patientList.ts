import type { PatientOrder, PatientRead } from '@/api/generated/api.schemas';

import { buildTurkishSortKey, sortByKey } from './collation';
import { buildPatientSearchText, matchesPatientQuery, parsePatientQuery } from './patientSearch';

/** Each keystroke filters and sorts the whole offline index, so derived text is kept per row. */
function memoizeByRow(buildText: (row: PatientRead) => string): (row: PatientRead) => string {
  const texts = new WeakMap<PatientRead, string>();
  return (row) => {
    const text = texts.get(row) ?? buildText(row);
    texts.set(row, text);
    return text;
  };
}

const getSearchText = memoizeByRow((row) => buildPatientSearchText(row.full_name, row.phone));
const getSortKey = memoizeByRow((row) => `${buildTurkishSortKey(row.full_name)}\t${row.id}`);

export function searchPatients<Row extends PatientRead>(rows: Row[], searchQuery: string): Row[] {
  const query = parsePatientQuery(searchQuery);
  return query.length === 0
    ? rows
    : rows.filter((row) => matchesPatientQuery(getSearchText(row), query));
}

export function sortPatients<Row extends PatientRead>(rows: Row[], order: PatientOrder): Row[] {
  return order === 'name'
    ? sortByKey(rows, getSortKey)
    : sortByKey(rows, (row) => row.last_active_at).reverse();
}
