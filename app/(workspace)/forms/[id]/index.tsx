export { FormDetailScreen as default } from '@/components/forms/FormDetailScreen';
