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
import { useI18n } from '@/lib/i18n'

import { LanguageRow } from './components/language-row'
import { readCounterpartyCount } from './settings-service'

export function SettingsScreen() {
  const { settings: labels, shell } = useI18n().messages
  const analyticsSwitch = useAnalyticsSwitch()
  const { data: counterpartyCount } = useServiceQuery(
    ['settings-counterparty-count'],
    readCounterpartyCount,
  )

  return (
    <TabScreen title={shell.tabs.settings}>
      <ScreenScrollView>
        <BackupReminder />

        <Section title={labels.businessSection}>
          <Card isDivided>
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

        <Text size="caption" tone="muted-foreground" className="text-center">
          {shell.appName} {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </TabScreen>
  )
}
