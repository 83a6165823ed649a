import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getTimeZoneCatalog, updateClinic } from '@/api/generated/api';
import type { ClinicFields, ClinicPatch, MeRead, TimeZoneRead } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { useFormat } from '@/i18n/useFormat';
import type { Snapshot } from '@/sync/snapshot';

import { useOnlineWrite } from './useOnlineWrite';

export type EditableClinicFields = Required<ClinicFields>;

function updateCachedClinic(fields: ClinicFields): void {
  queryClient.setQueryData<Snapshot<MeRead>>(['me'], (snapshot) => {
    if (snapshot) {
      const clinic = { ...snapshot.value.clinic, ...fields };
      return { ...snapshot, value: { ...snapshot.value, clinic } };
    }
  });
}

export function useUpdateClinic(): UseMutationResult<void, Error, ClinicPatch> {
  return useOnlineWrite('clinic', async (patch: ClinicPatch, options) =>
    updateCachedClinic(await updateClinic(patch, options)),
  );
}

export function useTimeZones(): UseQueryResult<TimeZoneRead[]> {
  const { locale } = useFormat();
  return useQuery({
    queryKey: ['timeZones', locale],
    queryFn: async () => (await getTimeZoneCatalog({ locale })).time_zones,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}

/** Returns a function that gives a zone's city and country, or its id until the names load. */
export function useTimeZoneNames(): (timeZoneId: string) => string {
  const { data: timeZones } = useTimeZones();
  return (timeZoneId) => {
    const timeZone = timeZones?.find(({ id }) => id === timeZoneId);
    return timeZone ? `${timeZone.city}, ${timeZone.country}` : timeZoneId;
  };
}
