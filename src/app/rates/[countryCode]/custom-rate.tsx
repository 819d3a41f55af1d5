export { CustomRateScreen as default } from '@/features/rates/custom-rate-screen';
