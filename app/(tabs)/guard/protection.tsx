export { ProtectionScreen as default } from '@/components/protection/ProtectionScreen';
