export { TestRunScreen as default } from '@/components/automations/TestRunScreen';
