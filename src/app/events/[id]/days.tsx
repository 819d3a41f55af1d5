export { EventDaysScreen as default } from '@/features/event-overview/days/event-days-screen';
