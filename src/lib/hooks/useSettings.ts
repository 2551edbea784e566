import { useState } from 'react';

import type { Me, MeUpdate } from '../api/models';
import { showErrorToast } from '../toast';
import { useMe, useUpdateMe } from './useAccount';
import { useErrorMessage } from './useErrorMessage';

type Settings = Pick<
  Me,
  'isListedInDirectory' | 'isPushEnabled' | 'isEmailEnabled' | 'mutedTopics'
>;

interface SettingsState {
  settings: Settings;
  updateSettings: (update: Pick<MeUpdate, keyof Settings>) => void;
}

/** Returns the account's settings with unsaved updates applied. A failed update is rolled back. */
export function useSettings(): SettingsState {
  const me = useMe();
  const updateMe = useUpdateMe();
  const getErrorMessage = useErrorMessage();
  const [pendingUpdate, setPendingUpdate] = useState<Partial<Settings>>({});

  function updateSettings(update: Partial<Settings>): void {
    setPendingUpdate((previousUpdate) => ({ ...previousUpdate, ...update }));
    // `onSettled` runs only for the last of several overlapping calls.
    updateMe
      .mutateAsync(update, { onSettled: () => setPendingUpdate({}) })
      .catch((error: unknown) => showErrorToast(getErrorMessage(error)));
  }

  return { settings: { ...me, ...pendingUpdate }, updateSettings };
}
