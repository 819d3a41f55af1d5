export { NewEventScreen as default } from '@/features/events/form/new-event-screen';
