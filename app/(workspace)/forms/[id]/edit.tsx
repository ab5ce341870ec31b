export { EditFormScreen as default } from '@/components/forms/FormEditorScreen';
