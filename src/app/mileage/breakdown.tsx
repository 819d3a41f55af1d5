export { BreakdownScreen as default } from '@/features/mileage/breakdown/breakdown-screen';
