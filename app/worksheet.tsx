export { WorksheetScreen as default } from '@/features/filing/worksheet-screen'
