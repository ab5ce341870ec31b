export { BrandScreen as default } from '@/components/settings/BrandScreen';
