import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { createFunnel, createPage, type FunnelStep } from '@/services/api/generated';
import { createId } from '@/utils/ids';

interface TemplateChoice {
  /** Null chooses a blank page. */
  chooseTemplate: (templateId: string | null) => void;
  /** Undefined while no page is being created. */
  pendingTemplateId: string | null | undefined;
}

/** Adds a step to `funnelId`, or starts a funnel, and opens the editor above the funnel's screen. */
export function useTemplateChoice(funnelId: string | undefined): TemplateChoice {
  // A retry after a lost response returns the record of the first attempt.
  const [id] = useState(createId);
  const mutation = useMutation({
    mutationFn: async (templateId: string | null): Promise<FunnelStep | undefined> => {
      const body = { id, templateId };
      if (funnelId) return (await createPage({ path: { funnel_id: funnelId }, body })).data;
      return (await createFunnel({ body })).data.steps[0];
    },
    onSuccess: (step) => {
      if (!step) return;
      router.dismissTo('/funnels/new');
      // Replaces the picker when the funnel's screen is not below it.
      router.dismissTo(`/funnels/${step.funnelId}`);
      router.push(`/page/${step.id}`);
    },
  });
  return {
    chooseTemplate: (templateId) => {
      if (!mutation.isPending) mutation.mutate(templateId);
    },
    pendingTemplateId: mutation.isPending ? mutation.variables : undefined,
  };
}
