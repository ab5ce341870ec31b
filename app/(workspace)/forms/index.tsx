export { FormsScreen as default } from '@/components/forms/FormsScreen';
