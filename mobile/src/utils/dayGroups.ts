import type { ClinicDate } from './clinicTime';

export interface DayGroup<Item> {
  date: ClinicDate;
  items: Item[];
}

/** Return one group per date. Groups and their items keep the order of items. */
export function groupByDay<Item>(
  items: Item[],
  getDate: (item: Item) => ClinicDate,
): DayGroup<Item>[] {
  const groups = new Map<ClinicDate, DayGroup<Item>>();
  for (const item of items) {
    const date = getDate(item);
    const group = groups.get(date) ?? { date, items: [] };
    group.items.push(item);
    groups.set(date, group);
  }
  return [...groups.values()];
}
