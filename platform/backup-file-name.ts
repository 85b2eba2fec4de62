import { lightFormat } from 'date-fns/lightFormat'

export function getBackupFileName(instant: Date): string {
  return `mirisem-backup-${lightFormat(instant, 'yyyy-MM-dd-HHmmss')}.json`
}
