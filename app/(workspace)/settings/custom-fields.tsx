export { CustomFieldsScreen as default } from '@/components/customFields/CustomFieldsScreen';
