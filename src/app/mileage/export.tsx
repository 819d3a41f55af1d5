export { ExportLogScreen as default } from '@/features/mileage/export/export-log-screen';
