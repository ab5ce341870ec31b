export { NewFormScreen as default } from '@/components/forms/FormEditorScreen';
