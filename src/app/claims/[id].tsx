export { EditClaimScreen as default } from '@/features/claims/form/claim-form-screen';
