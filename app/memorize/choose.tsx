export { SurahChooserScreen as default } from '@/components/memorization/SurahChooserScreen';
