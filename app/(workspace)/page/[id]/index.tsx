export { PageEditorScreen as default } from '@/components/pageEditor/PageEditorScreen';
