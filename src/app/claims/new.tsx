export { NewClaimScreen as default } from '@/features/claims/form/claim-form-screen';
