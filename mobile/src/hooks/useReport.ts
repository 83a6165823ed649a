import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getReport } from '@/api/generated/api';
import type { Period, Report } from '@/api/generated/api.schemas';
import type { ClinicDate } from '@/utils/clinicTime';

export function useReport(period: Period, startDate: ClinicDate): UseQueryResult<Report> {
  return useQuery({
    queryKey: ['reports', period, startDate],
    queryFn: () => getReport({ period, date: startDate }),
  });
}
