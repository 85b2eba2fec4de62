export const LANGUAGE_SETTINGS = ['system', 'ko', 'en'] as const

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number]
export type Language = Exclude<LanguageSetting, 'system'>

export function resolveLanguage(setting: LanguageSetting, phoneLanguage: string | null): Language {
  if (setting !== 'system') return setting
  return phoneLanguage === 'ko' ? 'ko' : 'en'
}
