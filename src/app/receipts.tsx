export { ReceiptViewerScreen as default } from '@/features/receipts/receipt-viewer-screen';
