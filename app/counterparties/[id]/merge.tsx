export { CounterpartyMergeScreen as default } from '@/features/counterparties/counterparty-merge-screen'
