export { CounterpartiesScreen as default } from '@/features/counterparties/counterparties-screen'
