export { RecoveryScreen as default } from '@/components/pin/RecoveryScreen';
