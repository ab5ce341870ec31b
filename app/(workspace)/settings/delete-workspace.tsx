export { DeleteWorkspaceScreen as default } from '@/components/account/DeleteWorkspaceScreen';
