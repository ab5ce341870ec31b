export { WorkspaceLayout as default } from '@/components/shell/WorkspaceLayout';

// A screen opened by a link goes back to the tabs.
export const unstable_settings = { anchor: '(tabs)' };
