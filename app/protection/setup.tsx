export { ProtectionSetupScreen as default } from '@/components/protection/ProtectionSetupScreen';
