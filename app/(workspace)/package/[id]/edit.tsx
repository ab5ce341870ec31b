export { EditPackageScreen as default } from '@/components/packages/PackageFormScreen';
