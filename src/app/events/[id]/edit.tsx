export { EditEventScreen as default } from '@/features/events/form/edit-event-screen';
