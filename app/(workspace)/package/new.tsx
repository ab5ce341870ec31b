export { NewPackageScreen as default } from '@/components/packages/PackageFormScreen';
