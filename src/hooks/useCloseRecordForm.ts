import { useNavigation } from '@react-navigation/native';

import type { RecordFormParams } from '@/types/navigation/core';

import { useOpenTab } from './useOpenTab';

/** Returns the `onSaved` of a form that adds a record. */
export function useCloseRecordForm({ listAfterSave }: RecordFormParams = {}): () => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return () => (listAfterSave ? openTab({ screen: 'Activity', params: listAfterSave }) : navigation.goBack());
}
