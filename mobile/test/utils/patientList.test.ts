import type { PatientRead } from '@/api/generated/api.schemas';
import { searchPatients, sortPatients } from '@/utils/patientList';

import { buildPatient } from '../support/patients';

function listMatchingQueries(fields: Partial<PatientRead>, queries: string[]) {
  return queries.filter((query) => searchPatients([buildPatient(fields)], query).length > 0);
}

// The server's tests/patients/test_search.py has the same examples.
describe('searchPatients', () => {
  it.each([
    ['İsmail Işık', ['ismail', 'ISMAIL', 'İSMAİL', 'isik', 'IŞIK', 'ışık ismail', 'mai']],
    ['Łukasz Kołodziej', ['lukasz', 'ŁUKASZ', 'kolodziej']],
    ['Lukasz Strasse', ['Łukasz', 'Straße']],
    ['Søren Đorđević', ['soren', 'dordevic']],
    ['Chloe\u0301 Martin', ['chloé', 'chloe']],
    ['Seán O’Brien', ["o'brien", 'O’Brien', 'obrien']],
    ['Ольга Щербакова', ['olga', 'shcherbakova', 'ОЛЬГА', 'щерб olga']],
    ['Γιώργος Νικολάου', ['giorgos', 'ΓΙΩΡΓΟΣ', 'γιώργος']],
    ['مُحَمَّد حداد', ['محمد', 'muhammad', 'Mohammed Haddad']],
    ['فاطمة عبدالله', ['fatima', 'abdullah']],
    ['דוד כהן', ['כהן', 'kohen']],
    ['王小明', ['小明', 'wang xiaoming']],
    ['Ali Kaya 24-107', ['24-107', 'kaya 107']],
    ['100% A_B', ['%', '_']],
  ])('finds %s by each spelling', (fullName, queries) => {
    expect(listMatchingQueries({ full_name: fullName }, queries)).toEqual(queries);
  });

  it.each([
    '+90 532 000 00 01',
    '0090 532 000 00 01',
    '905320000001',
    '+90 (0532) 000-00-01',
    '0532 000 00 01',
    '532.000.00.01',
  ])('finds the phone %s however the search is typed', (phone) => {
    const queries = [
      '0532 000',
      '5320000001',
      '(0532) 000-00-01',
      '+90 532 000',
      '+90 0532 000',
      '0090 532',
      '905320000001',
      '00 01',
      '٠٥٣٢',
      '\u202a+90\u00a0532\u2011000\u202c',
      'weber 0532',
    ];

    expect(listMatchingQueries({ phone }, queries)).toEqual(queries);
  });

  it('does not match other numbers', () => {
    const queries = ['532 000 00 01', '00000001', '+49 532 000', '0533'];

    expect(listMatchingQueries({ phone: '+90 532 000 00 10' }, queries)).toEqual([]);
  });

  it.each([
    ['İsmail Işık', 'kaya ismail'],
    ['Mahmud Haddad', 'mohammed'],
    ['Jonas Weber 💙', '_'],
    ['Jonas Weber', '%'],
  ])('does not find %s by "%s"', (fullName, query) => {
    expect(listMatchingQueries({ full_name: fullName }, [query])).toEqual([]);
  });
});

describe('sortPatients', () => {
  it.each([
    [['ayşe', 'Cem', 'Çağrı', 'Irmak', 'İpek', 'Oya', 'Ömer', 'Suna', 'Şule', 'Zeynep']],
    [['Ali Zengin', 'Alican Ak', 'Émile', 'Emre', 'Łukasz', 'Mia', 'Ольга']],
  ])('sorts in Turkish alphabetical order: %j', (names) => {
    const patients = names.map((name) => buildPatient({ full_name: name })).reverse();

    expect(sortPatients(patients, 'name').map((patient) => patient.full_name)).toEqual(names);
  });
});
