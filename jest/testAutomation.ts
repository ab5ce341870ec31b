import type { AutomationResponse, RunCounts } from '@/services/api/generated';

export function buildAutomation(runCounts: Partial<RunCounts>): AutomationResponse {
  return {
    id: 'automation-1',
    workspaceId: 'workspace-1',
    name: 'Welcome',
    enabled: true,
    createdAt: '2027-01-11T14:00:00Z',
    trigger: { type: 'form_submitted', filter: { formId: null } },
    steps: [],
    problems: [],
    recordNames: {},
    runCounts: { started: 0, active: 0, done: 0, failed: 0, ...runCounts },
    activeCounts: {},
    sentCounts: {},
  };
}
