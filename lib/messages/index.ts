import type { Language } from '../language'
import * as backup from './backup'
import * as calculator from './calculator'
import * as calendar from './calendar'
import * as common from './common'
import * as counterparties from './counterparties'
import * as filing from './filing'
import * as imports from './imports'
import * as ledger from './ledger'
import * as payment from './payment'
import * as search from './search'
import * as settings from './settings'
import * as shell from './shell'
import * as transactions from './transactions'

/** Each section types its Korean as `typeof en`, so a missing key fails the type check. */
function selectMessages(language: Language) {
  return {
    backup: backup[language],
    calculator: calculator[language],
    calendar: calendar[language],
    common: common[language],
    counterparties: counterparties[language],
    filing: filing[language],
    imports: imports[language],
    ledger: ledger[language],
    payment: payment[language],
    search: search[language],
    settings: settings[language],
    shell: shell[language],
    transactions: transactions[language],
  }
}

export type Messages = ReturnType<typeof selectMessages>

export const messagesByLanguage: Record<Language, Messages> = {
  en: selectMessages('en'),
  ko: selectMessages('ko'),
}
