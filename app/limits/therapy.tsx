export { TherapyScreen as default } from '@/components/limits/TherapyScreen';
