export { TemplatePreviewScreen as default } from '@/components/templates/TemplatePreviewScreen';
