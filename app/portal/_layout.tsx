export { PortalLayout as default } from '@/components/portal/PortalLayout';
