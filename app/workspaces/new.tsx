export { CreateWorkspaceScreen as default } from '@/components/workspaces/CreateWorkspaceScreen';
