export { CountryScreen as default } from '@/features/rates/country-screen';
