export { ClaimsScreen as default } from '@/features/claims/claims-screen';
