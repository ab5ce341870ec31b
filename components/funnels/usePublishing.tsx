import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDraftFlush } from '@/hooks/useDraftFlush';
import {
  type FunnelStep,
  getFunnel,
  listPublishProblems,
  publishFunnel,
  type PublishProblem,
  type FunnelResponse,
} from '@/services/api/generated';

import { ProblemsSheet } from './ProblemsSheet';

interface Publishing {
  startPublishing: () => void;
  isPublishing: boolean;
  /** The list of problems, and the link to share after success. */
  sheets: ReactNode;
}

interface PublishResult {
  funnel: FunnelResponse;
  problems: PublishProblem[];
}

/** `steps` is one step of the funnel, or all of them. */
export function usePublishing(
  funnelId: string,
  steps: FunnelStep[],
  onShowProblem: (problem: PublishProblem) => void,
): Publishing {
  const { t } = useTranslation('funnels');
  const problemsSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const flushDrafts = useDraftFlush(steps.map(({ id }) => id));
  const pageId = steps.length === 1 ? steps[0]?.id : undefined;
  const mutation = useMutation({
    mutationFn: async () => ((await flushDrafts()) ? requestPublishing(funnelId, pageId) : null),
    onSuccess: (result) => {
      if (result) (result.problems.length > 0 ? problemsSheet : shareSheet).onOpen();
    },
  });

  function showProblem(problem: PublishProblem): void {
    problemsSheet.onClose();
    if (problem.code === 'domain_unverified') router.push('/settings/domains');
    else onShowProblem(problem);
  }

  const result = mutation.data;
  const pageUrl = result?.funnel.steps.find(({ id }) => id === pageId)?.publishedUrl;
  return {
    startPublishing: mutation.mutate,
    isPublishing: mutation.isPending,
    sheets: result && (
      <>
        <ProblemsSheet {...problemsSheet} {...result} onSelect={showProblem} />
        <ShareLinkSheet
          {...shareSheet}
          title={t('publish.successTitle')}
          message={t('publish.shareMessage')}
          url={pageUrl ?? result.funnel.url}
        />
      </>
    ),
  };
}

async function requestPublishing(
  funnelId: string,
  pageId: string | undefined,
): Promise<PublishResult> {
  const path = { funnel_id: funnelId };
  const query = { pageId };
  const { data: problems } = await listPublishProblems({ path, query });
  const { data: funnel } = await (problems.length > 0
    ? getFunnel({ path })
    : publishFunnel({ path, query }));
  return { funnel, problems };
}
