export { PinSetupScreen as default } from '@/components/pin/PinSetupScreen';
