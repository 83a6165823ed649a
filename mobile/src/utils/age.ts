import type { ClinicDate } from './clinicTime';

export function getAgeInYears(birthDate: ClinicDate, today: ClinicDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
