export const AI_CONSENT_TEXT =
  'Each receipt photo you add is sent to the AI provider you choose, under that provider’s terms and charges, to suggest its total. Nothing else from your records leaves your phone. Don’t send receipts that reveal a sensitive location or activity.';
