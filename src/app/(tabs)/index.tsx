export { EventsScreen as default } from '@/features/event-overview/events-screen';
