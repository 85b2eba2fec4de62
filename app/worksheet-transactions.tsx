export { GroupTransactionsScreen as default } from '@/features/filing/group-transactions-screen'
