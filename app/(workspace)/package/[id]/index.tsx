export { PackageScreen as default } from '@/components/packages/PackageScreen';
