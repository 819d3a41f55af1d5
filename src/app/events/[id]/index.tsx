export { EventDetailScreen as default } from '@/features/event-overview/detail/event-detail-screen';
