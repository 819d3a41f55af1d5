import type { AiFailureReason } from '@/lib/database/schema/receipts';

export const AI_FAILURE_MESSAGES: Record<AiFailureReason, string> = {
  offline: 'You’re offline. Retry when you have a signal.',
  timeout: 'Your provider took too long to answer.',
  unreachable: 'Couldn’t reach your provider. Check your signal and the endpoint.',
  unauthorized: 'Your provider refused the request. Check your API key.',
  notFound: 'Your provider didn’t recognise the request. Check the endpoint and model.',
  paymentRequired: 'Your provider account is out of credit.',
  rateLimited: 'You’ve reached your provider’s limit. Wait a little, then retry.',
  providerError: 'Your provider had a problem. Retry in a moment.',
  unreadable: 'No total could be read from this photo.',
  interrupted: 'Daysack closed before the reading finished.',
};
