export const INDEPENDENCE_NOTICE =
  'Daysack is independent. It is not linked to or endorsed by the Ministry of Defence.';
