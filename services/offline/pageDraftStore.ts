import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { getErrorCode } from '@/services/api/errors';
import {
  type FunnelPageResponse,
  type PageContentOutput,
  savePageDraft,
} from '@/services/api/generated';
import { getPageOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { WORKSPACE_HEADER } from '@/services/api/httpClient';
import { showToast } from '@/services/toast';
import { ObservableValue } from '@/utils/ObservableValue';

import { readEntries } from './storage';

export interface PageDraft {
  content: PageContentOutput;
  updatedAt: string;
  /** A `conflict` lost to a newer edit. It is kept until the user applies or discards it. */
  status: 'waiting' | 'failed' | 'conflict';
}

/** The page drafts that the server does not have, one AsyncStorage key each. */
export class PageDraftStore {
  readonly drafts = new ObservableValue<ReadonlyMap<string, PageDraft>>(new Map());
  readonly isRestored = new ObservableValue(false);
  private readonly keyPrefix: string;
  private lastOperation: Promise<void>;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly workspaceId: string,
    storagePrefix: string,
  ) {
    this.keyPrefix = `${storagePrefix}pageDraft/`;
    this.lastOperation = this.restoreDrafts();
  }

  /** Returns what the editor shows for a page whose query has loaded. */
  getContent(pageId: string): PageContentOutput {
    const draft = this.drafts.getValue().get(pageId);
    return (draft && draft.status !== 'conflict' ? draft : this.getCachedPage(pageId)).content;
  }

  saveDraft(pageId: string, content: PageContentOutput): Promise<void> {
    const baseTime = this.getCachedPage(pageId).updatedAt;
    // A device whose clock is behind must not lose to the version that it edited.
    const updatedAt = Date.now() > Date.parse(baseTime) ? new Date().toISOString() : baseTime;
    return this.writeDraft(pageId, { content, updatedAt, status: 'waiting' });
  }

  discardDraft(pageId: string): Promise<void> {
    this.drafts.setValue(new Map([...this.drafts.getValue()].filter(([id]) => id !== pageId)));
    return AsyncStorage.removeItem(this.keyPrefix + pageId);
  }

  /** Calls run one after another, so an older draft cannot arrive after a newer one. */
  syncDrafts(): Promise<void> {
    const sendDrafts = async (): Promise<void> => {
      for (const [pageId, draft] of this.drafts.getValue())
        if (draft.status !== 'conflict') await this.sendDraft(pageId, draft);
    };
    this.lastOperation = this.lastOperation.then(sendDrafts, sendDrafts);
    return this.lastOperation;
  }

  private async sendDraft(pageId: string, draft: PageDraft): Promise<void> {
    const outcome = await this.uploadDraft(pageId, draft);
    const isSuperseded = this.drafts.getValue().get(pageId) !== draft;
    if (isSuperseded) return;
    if (outcome === 'conflict' || outcome === 'deleted')
      showToast({
        message: t(`funnels:drafts.${outcome}`, { title: draft.content.title }),
        isError: true,
      });
    if (outcome === 'saved' || outcome === 'deleted') await this.discardDraft(pageId);
    else await this.writeDraft(pageId, { ...draft, status: outcome });
  }

  private async uploadDraft(
    pageId: string,
    { content, updatedAt }: PageDraft,
  ): Promise<'saved' | 'conflict' | 'deleted' | 'failed'> {
    const path = { page_id: pageId };
    const headers = { [WORKSPACE_HEADER]: this.workspaceId };
    try {
      const { data } = await savePageDraft({ path, headers, body: { content, updatedAt } });
      await this.cachePage(data.record);
      return data.conflict ? 'conflict' : 'saved';
    } catch (error) {
      return getErrorCode(error) === 'not_found' ? 'deleted' : 'failed';
    }
  }

  private async cachePage(page: FunnelPageResponse): Promise<void> {
    const options = getPageOptions({ path: { page_id: page.id } });
    await this.queryClient.cancelQueries({ queryKey: options.queryKey });
    this.queryClient.setQueryData(options.queryKey, page);
    // Only a fetch updates the copy of the query that is stored for offline use.
    void this.queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }

  private getCachedPage(pageId: string): FunnelPageResponse {
    const page = this.queryClient.getQueryData(
      getPageOptions({ path: { page_id: pageId } }).queryKey,
    );
    if (!page) throw new Error(`pageId=${pageId} is not in the query cache`);
    return page;
  }

  private writeDraft(pageId: string, draft: PageDraft): Promise<void> {
    this.drafts.setValue(new Map(this.drafts.getValue()).set(pageId, draft));
    return AsyncStorage.setItem(this.keyPrefix + pageId, JSON.stringify(draft));
  }

  private async restoreDrafts(): Promise<void> {
    const entries = await readEntries(this.keyPrefix);
    this.drafts.setValue(
      new Map(entries.map(([key, json]) => [key.slice(this.keyPrefix.length), JSON.parse(json)])),
    );
    this.isRestored.setValue(true);
  }
}
