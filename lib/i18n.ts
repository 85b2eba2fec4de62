import { createContext, use } from 'react'

import { createFormatters, type Formatters } from './format'
import type { Language } from './language'
import { messagesByLanguage, type Messages } from './messages'

export interface I18n extends Formatters {
  language: Language
  messages: Messages
}

function createI18n(language: Language): I18n {
  return { language, messages: messagesByLanguage[language], ...createFormatters(language) }
}

const i18nByLanguage = { ko: createI18n('ko'), en: createI18n('en') }

export const LanguageContext = createContext<Language>('ko')

export function useI18n(): I18n {
  return i18nByLanguage[use(LanguageContext)]
}
