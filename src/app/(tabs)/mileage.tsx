export { MileageScreen as default } from '@/features/mileage/mileage-screen';
