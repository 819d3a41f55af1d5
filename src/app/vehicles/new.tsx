export { NewVehicleScreen as default } from '@/features/vehicles/vehicle-form-screen';
