import type { DailyUsage } from './report-service.ts'

function formatRow(label: string, count: number): string {
  return `  ${label.padEnd(22)}${count.toLocaleString('en-US').padStart(10)}`
}

function formatDay({ day, activeInstallCount, eventCounts }: DailyUsage): string {
  const totalCount = eventCounts.reduce((sum, { eventCount }) => sum + eventCount, 0)
  return [
    day,
    formatRow('active installs', activeInstallCount),
    formatRow('events', totalCount),
    ...eventCounts.map(({ name, eventCount }) => formatRow(`  ${name}`, eventCount)),
  ].join('\n')
}

export function formatReport(days: DailyUsage[]): string {
  return days.length === 0 ? 'No events are stored.' : days.map(formatDay).join('\n\n')
}
