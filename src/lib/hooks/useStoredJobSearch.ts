import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { getAccountStorageKey } from '../api/accountStorage';
import { parseJobSearch, type JobSearch } from '../utils/jobSearch';

/**
 * Holds the account's last search, which is null until it has been read from the device. A storage
 * failure is ignored, because its only effect is the default search at the next start.
 */
export function useStoredJobSearch(
  userId: string,
): [JobSearch | null, (search: JobSearch) => void] {
  const storageKey = getAccountStorageKey(userId, 'jobSearch');
  const [search, setSearch] = useState<JobSearch | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey)
      .catch(() => null)
      .then((json) => setSearch(parseJobSearch(json)));
  }, [storageKey]);

  useEffect(() => {
    if (search) void AsyncStorage.setItem(storageKey, JSON.stringify(search)).catch(() => null);
  }, [storageKey, search]);

  return [search, setSearch];
}
