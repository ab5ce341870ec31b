export { PagePreviewScreen as default } from '@/components/pageEditor/PagePreviewScreen';
