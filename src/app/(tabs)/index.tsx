export { EventsScreen as default } from '@/features/event-overview/list/events-screen';
