export { AuditPackScreen as default } from '@/features/audit-pack/audit-pack-screen';
