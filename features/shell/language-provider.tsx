import { useLocales } from 'expo-localization'
import type { PropsWithChildren } from 'react'

import { LanguageContext } from '@/lib/i18n'
import { resolveLanguage, type LanguageSetting } from '@/lib/language'

export function LanguageProvider({
  setting = 'system',
  children,
}: PropsWithChildren<{ setting?: LanguageSetting }>) {
  const [phoneLocale] = useLocales()
  return (
    <LanguageContext value={resolveLanguage(setting, phoneLocale.languageCode)}>
      {children}
    </LanguageContext>
  )
}
