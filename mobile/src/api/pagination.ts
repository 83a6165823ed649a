const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor: string | null; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor !== null);
  return items;
}
