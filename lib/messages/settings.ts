import { formatNumber } from '../won'

export const en = {
  businessSection: 'Business',
  dataSection: 'Data',
  appSection: 'App',
  counterparties: 'Counterparties',
  counterpartyCount: (count: number) => (count === 0 ? 'None yet' : `${formatNumber(count)} saved`),
  importTransactions: 'Import transactions',
  importTransactionsDescription: 'From Hometax, Excel or CSV',
  language: 'Language',
  languages: { system: 'Same as phone', ko: '한국어', en: 'English' },
  analytics: 'Usage analytics',
  analyticsDescription: 'Never amounts or names',
  deleteAll: 'Delete all data',
  deleteDialog: {
    title: 'Delete all data?',
    message:
      'Every transaction, counterparty and VAT figure on this phone will be deleted. This cannot be undone. Backup files that you saved elsewhere are kept.',
    confirmLabel: 'Delete all',
  },
  deleted: 'All data deleted',
  deleteFailed: 'Could not delete your data',
  cleanupFailed: 'Deleting did not finish',
  cleanupFailedDetail:
    'Your records are gone, but temporary copies may remain. Tap Delete all data again.',
}

export const ko: typeof en = {
  businessSection: '사업자',
  dataSection: '데이터',
  appSection: '앱',
  counterparties: '거래처',
  counterpartyCount: (count) => (count === 0 ? '아직 없어요' : `${formatNumber(count)}곳`),
  importTransactions: '거래 가져오기',
  importTransactionsDescription: '홈택스·엑셀·CSV 파일',
  language: '언어',
  languages: { system: '휴대폰 설정과 같게', ko: '한국어', en: 'English' },
  analytics: '사용 통계 보내기',
  analyticsDescription: '금액과 이름은 보내지 않아요',
  deleteAll: '모든 데이터 삭제',
  deleteDialog: {
    title: '모든 데이터를 삭제할까요?',
    message:
      '이 휴대폰의 거래, 거래처, 부가세 입력값이 모두 지워지고 되돌릴 수 없어요. 다른 곳에 저장해 둔 백업 파일은 그대로 남아요.',
    confirmLabel: '모두 삭제',
  },
  deleted: '모든 데이터를 삭제했어요',
  deleteFailed: '삭제하지 못했어요',
  cleanupFailed: '삭제를 끝내지 못했어요',
  cleanupFailedDetail: '기록은 지웠지만 임시 사본이 남아 있을 수 있어요. 한 번 더 삭제해 주세요.',
}
