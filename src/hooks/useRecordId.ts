import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The client-generated id of the record that a form creates. It stays the same across retries. */
export function useRecordId(existingId?: string): string {
  return useState(() => existingId ?? randomUUID())[0];
}
