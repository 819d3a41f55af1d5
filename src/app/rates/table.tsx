export { RateTableScreen as default } from '@/features/rates/rate-table-screen';
