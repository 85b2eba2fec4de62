import { formatNumber } from '../won'

const ENGLISH_RECENT_DAYS = ['today', 'yesterday']
const KOREAN_RECENT_DAYS = ['오늘', '어제']

export const en = {
  exportBackup: 'Export backup',
  noBackup: 'No backup yet',
  lastBackup: (dayCount: number, time: string) => {
    const day = ENGLISH_RECENT_DAYS[dayCount]
    return `Last backup ${day ? `${day} at ${time}` : `${formatNumber(dayCount)} days ago`}`
  },
  exported: 'Backup file created',
  exportedDetail: 'Keep it somewhere other than this phone.',
  exportFailed: 'Could not export the backup',

  reminder: 'Time for a backup',
  reminderDescription: (dayCount: number) =>
    `Changes from the last ${formatNumber(dayCount)} days are only on this phone.`,

  importBackup: 'Import backup',
  importDescription: 'Replaces everything on this phone',
  checking: 'Checking the backup',
  restoring: 'Restoring your records',
  keepOpen: 'Keep the app open until this finishes.',
  restoreTitle: 'Replace all data with this backup?',
  exportedAt: (dateTime: string) => `Exported ${dateTime}`,
  copyIsKept: 'A copy of the current data stays on this phone, so you can undo this in Settings.',
  replace: 'Replace',
  restored: 'Backup restored',
  restoreFailed: 'Could not restore the backup',
  countColumns: { current: 'Now', next: 'After' },
  lists: {
    transactions: 'Transactions',
    counterparties: 'Counterparties',
    periods: 'VAT periods',
    vatReturns: 'VAT returns',
  },

  undoRestore: 'Undo backup import',
  undoDescription: (dateTime: string) => `Back to your data of ${dateTime}`,
  undoTitle: 'Go back to your earlier data?',
  copyTakenAt: (dateTime: string) => `Copy taken ${dateTime}`,
  undoLoss: 'The imported data, and every change made since, will be lost.',
  undoLostTransactions: (count: number) =>
    `That includes ${formatNumber(count)} ${count === 1 ? 'transaction' : 'transactions'} that you added or edited.`,
  undone: 'Your earlier data is back',
  undoFailed: 'Could not undo the import',

  invalidBackup: 'This file is not a valid backup',
  fileProblems: {
    tooLarge: 'It is larger than 100 MB.',
    unreadable: 'It could not be read as UTF-8 text.',
    notJson: 'It is not JSON, or it is cut short.',
    wrongFormat: 'It lacks the format name “vat-app-backup”.',
    newerVersion: 'A newer version of Mirisem made it. Update the app.',
  },
  recordNames: {
    transactions: (position: string) => `Transaction ${position}`,
    counterparties: (position: string) => `Counterparty ${position}`,
    periods: (position: string) => `VAT period ${position}`,
    vatReturns: (position: string) => `VAT return ${position}`,
  },
  fieldProblems: {
    notRecord: (_field: string, value: string) => `${value} is not a record.`,
    missingField: (field: string) => `${field} is missing.`,
    invalidValue: (field: string, value: string) => `${field} cannot be ${value}.`,
    unknownKey: (field: string) => `${field} is unknown. The app may need an update.`,
    wrongTotal: (_field: string, value: string) => `The total ${value} is not supply price + VAT.`,
    duplicate: (field: string, value: string) => `${field} ${value} appears twice.`,
    duplicateName: (_field: string, value: string) =>
      `Another counterparty has the name ${value}, ignoring case and spaces.`,
    missingCounterparty: (_field: string, value: string) =>
      `Its counterparty ${value} is not in the file.`,
  },
}

export const ko: typeof en = {
  exportBackup: '백업 내보내기',
  noBackup: '아직 백업하지 않았어요',
  lastBackup: (dayCount, time) => {
    const day = KOREAN_RECENT_DAYS[dayCount]
    return `마지막 백업 ${day ? `${day} ${time}` : `${formatNumber(dayCount)}일 전`}`
  },
  exported: '백업 파일을 만들었어요',
  exportedDetail: '이 휴대폰이 아닌 곳에 보관해 주세요.',
  exportFailed: '백업을 내보내지 못했어요',

  reminder: '백업할 때가 됐어요',
  reminderDescription: (dayCount) =>
    `최근 ${formatNumber(dayCount)}일 동안 바뀐 내용은 이 휴대폰에만 있어요.`,

  importBackup: '백업 불러오기',
  importDescription: '이 휴대폰의 데이터를 모두 바꿔요',
  checking: '백업을 확인하고 있어요',
  restoring: '기록을 복원하고 있어요',
  keepOpen: '끝날 때까지 앱을 켜 두세요.',
  restoreTitle: '이 백업으로 모두 바꿀까요?',
  exportedAt: (dateTime) => `${dateTime}에 내보낸 백업`,
  copyIsKept: '지금 데이터는 휴대폰에 사본으로 남겨 두니, 설정에서 되돌릴 수 있어요.',
  replace: '바꾸기',
  restored: '백업을 불러왔어요',
  restoreFailed: '백업을 불러오지 못했어요',
  countColumns: { current: '지금', next: '바꾼 뒤' },
  lists: {
    transactions: '거래',
    counterparties: '거래처',
    periods: '과세기간',
    vatReturns: '신고 설정',
  },

  undoRestore: '백업 불러오기 되돌리기',
  undoDescription: (dateTime) => `${dateTime} 상태로`,
  undoTitle: '불러오기 전으로 되돌릴까요?',
  copyTakenAt: (dateTime) => `${dateTime}에 남긴 사본`,
  undoLoss: '불러온 데이터와 그 뒤에 바꾼 내용은 모두 사라져요.',
  undoLostTransactions: (count) =>
    `새로 적거나 고친 거래 ${formatNumber(count)}건도 함께 사라져요.`,
  undone: '불러오기 전으로 되돌렸어요',
  undoFailed: '되돌리지 못했어요',

  invalidBackup: '올바른 백업 파일이 아니에요',
  fileProblems: {
    tooLarge: '파일이 100MB보다 커요.',
    unreadable: 'UTF-8 텍스트로 읽을 수 없는 파일이에요.',
    notJson: 'JSON 파일이 아니거나 내용이 중간에 끊겼어요.',
    wrongFormat: '백업 형식 표시(vat-app-backup)가 없어요.',
    newerVersion: '더 새로운 버전에서 만든 백업이에요. 앱을 업데이트해 주세요.',
  },
  recordNames: {
    transactions: (position) => `${position}번째 거래`,
    counterparties: (position) => `${position}번째 거래처`,
    periods: (position) => `${position}번째 과세기간`,
    vatReturns: (position) => `${position}번째 신고 설정`,
  },
  fieldProblems: {
    notRecord: (_field, value) => `내용(${value})이 기록 형식이 아니에요.`,
    missingField: (field) => `${field} 항목이 없어요.`,
    invalidValue: (field, value) => `${field} 값(${value})이 올바르지 않아요.`,
    unknownKey: (field) => `${field} 항목을 알 수 없어요. 앱 업데이트가 필요할 수 있어요.`,
    wrongTotal: (_field, value) => `합계(${value})가 공급가액과 부가세를 더한 값과 달라요.`,
    duplicate: (field, value) => `${field} 값(${value})이 두 번 나와요.`,
    duplicateName: (_field, value) => `이름(${value})이 같은 거래처가 또 있어요.`,
    missingCounterparty: (_field, value) => `연결된 거래처(${value})가 파일에 없어요.`,
  },
}
