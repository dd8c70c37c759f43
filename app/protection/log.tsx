export { GuardLogScreen as default } from '@/components/protection/GuardLogScreen';
