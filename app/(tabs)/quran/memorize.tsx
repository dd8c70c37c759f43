export { MemorizeTab as default } from '@/components/memorization/MemorizeTab';
