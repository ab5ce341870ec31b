export { TemplatePickerScreen as default } from '@/components/templates/TemplatePickerScreen';
