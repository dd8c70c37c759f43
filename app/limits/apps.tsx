export { AppAssignmentScreen as default } from '@/components/limits/AppAssignmentScreen';
