export { NewSegmentScreen as default } from '@/components/segments/SegmentScreen';
