export { ConnectChannelScreen as default } from '@/components/channels/ConnectChannelScreen';
