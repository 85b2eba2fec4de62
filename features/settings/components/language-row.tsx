import { useState } from 'react'

import { ListRow } from '@/components/data/list-row'
import { BottomSheet } from '@/components/ui/bottom-sheet'
import { createOptions } from '@/components/ui/option'
import { OptionList } from '@/components/ui/option-list'
import { useServiceMutation } from '@/db/use-service'
import { useI18n } from '@/lib/i18n'
import { LANGUAGE_SETTINGS } from '@/lib/language'

import { saveLanguage } from '../settings-service'
import { useSettings } from '../use-settings'

export function LanguageRow() {
  const labels = useI18n().messages.settings
  const language = useSettings().data?.language ?? 'system'
  const languageMutation = useServiceMutation(saveLanguage)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <ListRow
        icon="language-outline"
        title={labels.language}
        description={labels.languages[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={labels.language} onClose={() => setIsSheetOpen(false)}>
          <OptionList
            label={labels.language}
            options={createOptions(LANGUAGE_SETTINGS, labels.languages)}
            value={language}
            onChange={(selectedLanguage) => {
              setIsSheetOpen(false)
              languageMutation.mutate(selectedLanguage)
            }}
          />
        </BottomSheet>
      )}
    </>
  )
}
