export { LimitsScreen as default } from '@/components/limits/LimitsScreen';
