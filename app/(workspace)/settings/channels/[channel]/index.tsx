export { ChannelScreen as default } from '@/components/channels/ChannelScreen';
