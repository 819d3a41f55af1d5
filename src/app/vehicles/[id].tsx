export { EditVehicleScreen as default } from '@/features/vehicles/vehicle-form-screen';
