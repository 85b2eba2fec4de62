import { formatNumber } from '../won'
import * as errors from './import-errors'
import * as preview from './import-preview'

export const en = {
  errors: errors.en,
  preview: preview.en,
  title: 'Import transactions',
  subtitle: 'Nothing is saved until you confirm',
  introTitle: 'Bring in a half-year at once',
  intro:
    'Choose Hometax downloads or your own Excel or CSV files. They are read on this phone only.',
  pick: 'Choose files',
  pickMore: 'Import more files',
  pickFailed: 'Could not open the files',
  pickFailedDetail: 'Nothing was changed. Try again.',
  reading: 'Reading files',
  guidesTitle: 'Where to get the files',
  guidesNote: 'Hometax moves its menus now and then. Its search box finds these names.',
  guides: [
    {
      title: 'Tax invoices and exempt invoices',
      steps: [
        'In Hometax, open 전자(세금)계산서 목록조회.',
        'Choose sales (매출) or purchases (매입) and the period.',
        'Press 엑셀 내려받기, once for each list.',
      ],
    },
    {
      title: 'Business card purchases',
      steps: [
        'In Hometax, open 사업용 신용카드 매입세액 공제 확인/변경.',
        'Choose the quarter, with both 공제 and 불공제.',
        'Download the list as an Excel file.',
      ],
    },
    {
      title: 'Cash receipts',
      steps: [
        'In Hometax, open 현금영수증 매출내역 조회 for sales, or 현금영수증 매입세액 공제 확인/변경 for purchases.',
        'Download the list of single receipts, not the monthly sums.',
      ],
    },
    {
      title: 'Card sales',
      steps: [
        'In Hometax, open 신용카드·판매(결제)대행 매출자료 조회.',
        'Download the card table by month (승인년월).',
      ],
    },
    {
      title: 'Your own spreadsheet',
      steps: [
        'Give it a header row with a date and an amount: Date, Type, Counterparty, Supply, VAT, Total, Memo.',
        'Write dates like 2026-07-01, and save it as Excel or CSV.',
        'A file exported from this app for your accountant works as it is.',
      ],
    },
  ],
  doneTitle: 'Import complete',
  result: (addedCount: number, updatedCount: number) =>
    [
      addedCount > 0 && `${formatNumber(addedCount)} added`,
      updatedCount > 0 && `${formatNumber(updatedCount)} matched or updated`,
    ]
      .filter(Boolean)
      .join(' · ') || 'Overlapping sales recalculated',
  openCalendar: 'View in calendar',
  undo: 'Undo the last import',
  undoDialog: {
    title: 'Undo the last import?',
    message:
      'The transactions it added are removed, and those it changed go back. Any that you have edited since stay as they are.',
    confirmLabel: 'Undo import',
  },
  undone: 'The import was undone',
  undoKept: (count: number) => `Kept ${formatNumber(count)} that you had edited.`,
  undoFailed: 'Could not undo the import',
  importFailed: 'Could not import',
  offsets: {
    question: {
      card: 'Do your entries already include the card sales?',
      cashReceipt: 'Do your entries already include the cash-receipt sales?',
    },
    changed: (amount: string) => `The offset for overlapping sales is now ${amount}.`,
    removed: 'The offset for overlapping sales was removed.',
    countedOnce: 'Overlapping sales are counted once',
    countedSeparately: 'Counted as separate sales',
    howToChange: 'To change this, import the card or cash-receipt file again.',
    deleted: 'The sales that it offset now count as separate sales.',
    memoOnly: 'An offset follows the month’s sales, so only its memo can be changed.',
  },
  offsetMemos: {
    card: {
      entered: 'Offset: card sales already in your entries',
      invoiced: 'Offset: card sales that have a tax invoice',
    },
    cashReceipt: {
      entered: 'Offset: cash receipts already in your entries',
      invoiced: 'Offset: cash receipts that have a tax invoice',
    },
  },
}

export const ko: typeof en = {
  errors: errors.ko,
  preview: preview.ko,
  title: '거래 가져오기',
  subtitle: '확인하기 전에는 저장되지 않아요',
  introTitle: '반년 치 거래를 한 번에',
  intro: '홈택스 파일이나 엑셀 장부를 골라 주세요.\n파일은 이 휴대폰에서만 읽어요.',
  pick: '파일 선택',
  pickMore: '다른 파일 가져오기',
  pickFailed: '파일을 열지 못했어요',
  pickFailedDetail: '바뀐 내용은 없어요. 다시 시도해 주세요.',
  reading: '파일을 읽는 중',
  guidesTitle: '파일 받는 방법',
  guidesNote: '홈택스 메뉴 위치는 바뀔 수 있어요. 홈택스 검색창에서 메뉴 이름으로 찾아보세요.',
  guides: [
    {
      title: '전자세금계산서·전자계산서',
      steps: [
        '홈택스에서 ‘전자(세금)계산서 목록조회’를 열어요.',
        '매출 또는 매입과 조회 기간을 골라요.',
        '목록마다 ‘엑셀 내려받기’를 눌러요.',
      ],
    },
    {
      title: '사업용 신용카드 매입',
      steps: [
        '홈택스에서 ‘사업용 신용카드 매입세액 공제 확인/변경’을 열어요.',
        '분기를 고르고 공제 여부는 전체로 조회해요.',
        '목록을 엑셀 파일로 내려받아요.',
      ],
    },
    {
      title: '현금영수증',
      steps: [
        '홈택스에서 매출은 ‘현금영수증 매출내역 조회’, 매입은 ‘현금영수증 매입세액 공제 확인/변경’을 열어요.',
        '월별 누계가 아닌 건별 목록을 내려받아요.',
      ],
    },
    {
      title: '신용카드 매출',
      steps: [
        '홈택스에서 ‘신용카드·판매(결제)대행 매출자료 조회’를 열어요.',
        '승인년월별 신용카드 표를 내려받아요.',
      ],
    },
    {
      title: '직접 만든 장부',
      steps: [
        '제목 줄에 날짜와 금액 열이 있으면 돼요. 예: 날짜, 구분, 거래처, 공급가액, 부가세, 합계, 메모',
        '날짜는 2026-07-01처럼 적고 엑셀이나 CSV로 저장해요.',
        '이 앱에서 세무사 전달용으로 내보낸 파일도 그대로 가져올 수 있어요.',
      ],
    },
  ],
  doneTitle: '거래를 가져왔어요',
  result: (addedCount, updatedCount) =>
    [
      addedCount > 0 && `${formatNumber(addedCount)}건 추가`,
      updatedCount > 0 && `${formatNumber(updatedCount)}건 기존 거래에 반영`,
    ]
      .filter(Boolean)
      .join(' · ') || '겹치는 매출 다시 계산',
  openCalendar: '달력에서 보기',
  undo: '마지막 가져오기 되돌리기',
  undoDialog: {
    title: '마지막 가져오기를 되돌릴까요?',
    message:
      '추가된 거래는 지우고, 바뀐 거래는 원래대로 돌려요. 그 뒤에 직접 고친 거래는 그대로 남아요.',
    confirmLabel: '되돌리기',
  },
  undone: '가져오기를 되돌렸어요',
  undoKept: (count) => `직접 고친 ${formatNumber(count)}건은 그대로 두었어요.`,
  undoFailed: '되돌리지 못했어요',
  importFailed: '가져오지 못했어요',
  offsets: {
    question: {
      card: '기록한 매출에 카드 매출이 이미 들어 있나요?',
      cashReceipt: '기록한 매출에 현금영수증 매출이 이미 들어 있나요?',
    },
    changed: (amount) => `중복 차감액을 ${amount}으로 다시 계산했어요.`,
    removed: '겹치는 매출이 없어져서 중복 차감을 지웠어요.',
    countedOnce: '겹치는 매출은 한 번만 계산해요',
    countedSeparately: '별도 매출로 계산해요',
    howToChange: '바꾸려면 카드나 현금영수증 파일을 다시 가져와 주세요.',
    deleted: '차감했던 매출은 이제 별도 매출로 계산해요.',
    memoOnly: '중복 차감은 그달 매출에 맞춰 자동으로 계산해서, 메모만 바꿀 수 있어요.',
  },
  offsetMemos: {
    card: {
      entered: '중복 차감: 기록한 매출에 포함된 카드 매출',
      invoiced: '중복 차감: 세금계산서를 발급한 카드 매출',
    },
    cashReceipt: {
      entered: '중복 차감: 기록한 매출에 포함된 현금영수증 매출',
      invoiced: '중복 차감: 세금계산서를 발급한 현금영수증 매출',
    },
  },
}
