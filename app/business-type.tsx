export { BusinessTypeScreen as default } from '@/features/filing/business-type-screen'
