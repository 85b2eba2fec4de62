export { DaySheetScreen as default } from '@/features/calendar/day-sheet-screen'
