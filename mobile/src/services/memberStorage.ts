import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { getServices } from './registry';

const KEY_PREFIX = 'member';

export class StorageWriteError extends Error {}

function getKeyName(storageId: string): string {
  return `encryptionKey.${storageId}`;
}

async function loadEncryptionKey(storageId: string): Promise<AESEncryptionKey> {
  const { secureStore } = getServices();
  const keyName = getKeyName(storageId);
  // A failed read rejects here, so an existing key is never replaced.
  const storedKey = await secureStore.getItem(keyName);
  if (storedKey !== null) {
    return AESEncryptionKey.import(storedKey, 'hex');
  }
  const key = await AESEncryptionKey.generate();
  await secureStore.setItem(keyName, await key.encoded('hex'));
  return key;
}

/** One member's JSON values in AsyncStorage, encrypted with a key from the secure store. */
export class MemberStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly keyPrefix: string,
    private readonly encryptionKey: AESEncryptionKey,
  ) {}

  static async open(storageId: string): Promise<MemberStorage> {
    return new MemberStorage(`${KEY_PREFIX}/${storageId}/`, await loadEncryptionKey(storageId));
  }

  /** Remove all of a member's values, and their encryption key. */
  static async erase(storageId: string): Promise<void> {
    const storage = await MemberStorage.open(storageId);
    await AsyncStorage.multiRemove(await storage.listKeys(''));
    await getServices().secureStore.removeItem(getKeyName(storageId));
  }

  /** List the storage ids of all members who have data on this phone. */
  static async listStorageIds(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    const memberKeys = keys.filter((key) => key.startsWith(`${KEY_PREFIX}/`));
    return [...new Set(memberKeys.map((key) => key.split('/')[1]))];
  }

  /** Read each value whose name starts with namePrefix. An undecryptable one is skipped and kept. */
  async readValues<Value>(namePrefix: string): Promise<Value[]> {
    const rows = await AsyncStorage.multiGet(await this.listKeys(namePrefix));
    const results = await Promise.allSettled(rows.map(([, text]) => this.decryptText(text ?? '')));
    return results
      .filter((result) => result.status === 'fulfilled')
      .map((result) => JSON.parse(result.value) as Value);
  }

  writeValue(name: string, value: unknown): Promise<void> {
    return this.enqueueWrite(async () => {
      const ciphertext = await this.encryptText(JSON.stringify(value));
      await AsyncStorage.setItem(this.keyPrefix + name, ciphertext);
    });
  }

  removeValue(name: string): Promise<void> {
    return this.enqueueWrite(() => AsyncStorage.removeItem(this.keyPrefix + name));
  }

  /** Remove every value whose name starts with `cache/`, and reject all later writes. */
  wipeCacheAndClose(): Promise<void> {
    const removal = this.enqueueWrite(async () => {
      await AsyncStorage.multiRemove(await this.listKeys('cache/'));
    });
    this.isClosed = true;
    return removal;
  }

  /** Run writes in call order: encryption is asynchronous, so they could otherwise be reordered. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(new StorageWriteError('MemberStorage is closed.'));
    }
    const result = this.lastWrite.then(write, write).catch((cause: unknown) => {
      throw new StorageWriteError('Writing to AsyncStorage failed.', { cause });
    });
    this.lastWrite = result;
    return result;
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix + namePrefix));
  }

  private async encryptText(plaintext: string): Promise<string> {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(plaintext), this.encryptionKey);
    return sealed.combined('base64');
  }

  private async decryptText(ciphertext: string): Promise<string> {
    const sealed = AESSealedData.fromCombined(ciphertext);
    return new TextDecoder().decode(await aesDecryptAsync(sealed, this.encryptionKey));
  }
}
