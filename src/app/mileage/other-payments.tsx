export { OtherPaymentsScreen as default } from '@/features/mileage/breakdown/other-payments-screen';
