export { InvoiceSummaryScreen as default } from '@/features/filing/invoice-summary-screen'
