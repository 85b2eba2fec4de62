export { CounterpartyEditScreen as default } from '@/features/counterparties/counterparty-edit-screen'
