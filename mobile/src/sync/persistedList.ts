import { createStore } from 'zustand';

import type { MemberStorage } from '@/services/memberStorage';

import { advanceTimestamp } from './snapshot';

interface ListItem {
  id: string;
  /** From getNextTimestamp. It orders the list. */
  queuedAt: number;
}

interface StoredItem<Item> {
  formatVersion: number;
  item: Item;
}

/** An ordered list with one storage row per item. `store` changes only after the row is written. */
export class PersistedList<Item extends ListItem> {
  readonly store = createStore<{ items: Item[] }>(() => ({ items: [] }));
  private storage: MemberStorage | null = null;

  constructor(
    private readonly name: string,
    private readonly formatVersion: number,
  ) {}

  get items(): Item[] {
    return this.store.getState().items;
  }

  async readItems(storage: MemberStorage): Promise<Item[]> {
    const rows = await storage.readValues<StoredItem<Item>>(`${this.name}/`);
    return rows.map((row) => row.item).sort((left, right) => left.queuedAt - right.queuedAt);
  }

  async open(storage: MemberStorage): Promise<void> {
    const items = await this.readItems(storage);
    items.forEach((item) => advanceTimestamp(item.queuedAt));
    this.storage = storage;
    this.store.setState({ items });
  }

  close(): void {
    this.storage = null;
    this.store.setState({ items: [] });
  }

  /** Append item, or replace the item that has its id. */
  async putItem(item: Item): Promise<void> {
    const row: StoredItem<Item> = { formatVersion: this.formatVersion, item };
    await this.getStorage().writeValue(`${this.name}/${item.id}`, row);
    const items = [...this.items];
    const index = items.findIndex(({ id }) => id === item.id);
    items[index === -1 ? items.length : index] = item;
    this.store.setState({ items });
  }

  async removeItems(predicate: (item: Item) => boolean): Promise<void> {
    const removedIds = new Set(this.items.filter(predicate).map(({ id }) => id));
    if (removedIds.size > 0) {
      const storage = this.getStorage();
      await Promise.all([...removedIds].map((id) => storage.removeValue(`${this.name}/${id}`)));
      this.store.setState({ items: this.items.filter(({ id }) => !removedIds.has(id)) });
    }
  }

  private getStorage(): MemberStorage {
    if (!this.storage) {
      throw new Error(`PersistedList "${this.name}" is not open.`);
    }
    return this.storage;
  }
}
