export { WorkspaceSettingsScreen as default } from '@/components/settings/WorkspaceSettingsScreen';
