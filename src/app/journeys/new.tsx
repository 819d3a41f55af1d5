export { NewJourneyScreen as default } from '@/features/mileage/form/journey-form-screen';
