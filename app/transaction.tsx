export { TransactionFormScreen as default } from '@/features/transactions/transaction-form-screen'
