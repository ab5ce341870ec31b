export { SegmentScreen as default } from '@/components/segments/SegmentScreen';
