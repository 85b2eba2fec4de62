import Constants from 'expo-constants'
import { router } from 'expo-router'

import { ListRow } from '@/components/data/list-row'
import { MISSING_VALUE } from '@/components/data/metric-tile'
import { Card } from '@/components/layout/card'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { Section } from '@/components/layout/section'
import { TabScreen } from '@/components/layout/tab-screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useServiceQuery } from '@/db/use-service'
import { useAnalyticsSwitch } from '@/features/analytics/use-analytics'
import { BackupReminder } from '@/features/backup/components/backup-reminder'
import { ExportBackupRow } from '@/features/backup/components/export-backup-row'
import { ImportBackupRow } from '@/features/backup/components/import-backup-row'
import { UndoRestoreRow } from '@/features/backup/components/undo-restore-row'
import { readLatestCopy } from '@/features/backup/restore-service'
import { useBackupExport } from '@/features/backup/use-backup-export'
import { BusinessTypeRow } from '@/features/filing/components/business-type-row'
import { useI18n } from '@/lib/i18n'

import { DeleteAllRow } from './components/delete-all-row'
import { LanguageRow } from './components/language-row'
import { readCounterpartyCount } from './settings-service'

export function SettingsScreen() {
  const { settings: labels, shell } = useI18n().messages
  const analyticsSwitch = useAnalyticsSwitch()
  const backupExport = useBackupExport()
  const { data: latestCopy } = useServiceQuery(['latest-ledger-copy'], readLatestCopy)
  const { data: counterpartyCount } = useServiceQuery(
    ['settings-counterparty-count'],
    readCounterpartyCount,
  )

  return (
    <TabScreen title={shell.tabs.settings}>
      <ScreenScrollView>
        <BackupReminder onPress={backupExport.start} />

        <Section title={labels.businessSection}>
          <Card isDivided>
            <BusinessTypeRow />
            <ListRow
              icon="people-outline"
              title={labels.counterparties}
              description={
                counterpartyCount === undefined
                  ? MISSING_VALUE
                  : labels.counterpartyCount(counterpartyCount)
              }
              onPress={() => router.push('/counterparties')}
            />
          </Card>
        </Section>

        <Section title={labels.dataSection}>
          <Card isDivided>
            <ExportBackupRow backupExport={backupExport} />
            <ImportBackupRow />
            {latestCopy && <UndoRestoreRow latestCopy={latestCopy} />}
            <ListRow
              icon="document-attach-outline"
              title={labels.importTransactions}
              description={labels.importTransactionsDescription}
              onPress={() => router.push('/import')}
            />
          </Card>
        </Section>

        <Section title={labels.appSection}>
          <Card isDivided>
            <LanguageRow />
            <SwitchRow
              icon="stats-chart-outline"
              label={labels.analytics}
              description={labels.analyticsDescription}
              value={analyticsSwitch.isEnabled}
              onChange={analyticsSwitch.setEnabled}
            />
          </Card>
        </Section>

        <Card>
          <DeleteAllRow />
        </Card>

        <Text size="caption" tone="muted-foreground" className="text-center">
          {shell.appName} {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </TabScreen>
  )
}
