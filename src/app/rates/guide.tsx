export { AllowanceGuideScreen as default } from '@/features/rates/allowance-guide-screen';
