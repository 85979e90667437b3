import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OutboxEntry } from '@/types/outbox';

/** Every later release must read this format, so a change to it comes with a migration in `readOutbox`. */
const FORMAT_VERSION = 1;

interface StoredOutbox {
  version: number;
  entries: OutboxEntry[];
}

const getOutboxKey = (memberId: string): string => `mandali.outbox.${memberId}`;

/** Rejects when the stored outbox cannot be read, so that an empty one never overwrites it. */
export async function readOutbox(memberId: string): Promise<OutboxEntry[]> {
  const json = await AsyncStorage.getItem(getOutboxKey(memberId));
  if (json === null) return [];
  const { version, entries } = JSON.parse(json) as StoredOutbox;
  if (version !== FORMAT_VERSION) throw new Error(`Outbox format version ${version} is not supported`);
  return entries;
}

export function writeOutbox(memberId: string, entries: OutboxEntry[]): Promise<void> {
  const stored: StoredOutbox = { version: FORMAT_VERSION, entries };
  return AsyncStorage.setItem(getOutboxKey(memberId), JSON.stringify(stored));
}
