import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useStoragePrefix } from '@/context/WorkspaceContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CampaignResponse } from '@/services/api/generated';
import {
  getCampaignQueryKey,
  updateCampaignMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/services/api/queryClient';

import { type DraftValues, getDraftValues } from './campaignValues';

const AUTOSAVE_DELAY_MS = 800;
const RESTORED_VERSION = 'restored';

interface CampaignDraft {
  values: DraftValues;
  /** Changes when `values` is replaced by the server's or the device's copy. */
  baseVersion: string;
  saveStatus: 'saved' | 'saving' | 'local';
  updateValues: (changes: Partial<DraftValues>) => void;
  /** Rejects if the server does not have `values`. */
  saveNow: () => Promise<void>;
}

/** Autosaves a draft. An edit stays on the device until the server has accepted it. */
export function useCampaignDraft(campaign: CampaignResponse): CampaignDraft {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const storageKey = `${useStoragePrefix()}campaignDraft/${campaign.id}`;
  const [edit, setEdit] = useState<Pick<CampaignDraft, 'values' | 'baseVersion'>>();
  const { values, baseVersion } = edit ?? {
    values: getDraftValues(campaign),
    baseVersion: campaign.updatedAt,
  };
  const request = { path: { campaign_id: campaign.id }, body: values };
  const save = useMutation({
    ...updateCampaignMutation(),
    scope: { id: storageKey },
    meta: { showsErrorInline: true, skipsRefetch: true },
    onSuccess: async (saved, { body }) => {
      // The review screen must never show an older send time or audience.
      queryClient.setQueryData(getCampaignQueryKey({ path: request.path }), saved);
      void invalidateTopics(queryClient, ['campaigns']);
      const isLatestEdit = (await AsyncStorage.getItem(storageKey)) === JSON.stringify(body);
      if (isLatestEdit) await AsyncStorage.removeItem(storageKey);
    },
  });
  const scheduleSave = useDebouncedCallback(() => save.mutate(request), AUTOSAVE_DELAY_MS);
  const isSaved = !edit || (save.isSuccess && save.variables.body === values);
  const unsavedStatus = save.isError ? 'local' : 'saving';

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((stored) => {
      if (stored)
        setEdit(
          (current) => current ?? { values: JSON.parse(stored), baseVersion: RESTORED_VERSION },
        );
    });
  }, [storageKey]);

  // isOnline is a dependency so that reconnecting saves again.
  useEffect(() => {
    if (edit) scheduleSave();
  }, [edit, isOnline, scheduleSave]);

  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  return {
    values,
    baseVersion,
    saveStatus: isSaved ? 'saved' : unsavedStatus,
    updateValues: (changes) => {
      const updatedValues = { ...values, ...changes };
      setEdit({ values: updatedValues, baseVersion });
      void AsyncStorage.setItem(storageKey, JSON.stringify(updatedValues));
    },
    saveNow: async () => {
      scheduleSave.cancel();
      if (!isSaved) await save.mutateAsync(request);
    },
  };
}
