export { WorkspacePickerScreen as default } from '@/components/workspaces/WorkspacePickerScreen';
