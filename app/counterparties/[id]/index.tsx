export { CounterpartyScreen as default } from '@/features/counterparties/counterparty-screen'
