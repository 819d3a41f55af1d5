export { AiReadingScreen as default } from '@/features/receipt-reading/settings/ai-reading-screen';
