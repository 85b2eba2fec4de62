export const en = {
  title: 'Search',
  fieldLabel: 'Search transactions',
  placeholder: 'Name, memo or amount',
  allTypes: 'All',
  period: 'Period',
  allTime: 'All time',
  thisMonth: 'This month',
  noResults: 'No transactions found',
  noResultsDescription: 'Try a shorter word, the exact amount, or a longer period.',
  emptyLedger: 'Nothing to search yet',
  emptyLedgerDescription: 'Transactions that you add on the calendar appear here.',
}

export const ko: typeof en = {
  title: '거래 검색',
  fieldLabel: '검색어',
  placeholder: '거래처(초성), 메모, 금액',
  allTypes: '전체',
  period: '기간',
  allTime: '전체 기간',
  thisMonth: '이번 달',
  noResults: '찾는 거래가 없어요',
  noResultsDescription: '더 짧은 단어나 정확한 금액으로 찾거나, 기간을 넓혀 보세요.',
  emptyLedger: '아직 검색할 거래가 없어요',
  emptyLedgerDescription: '달력에서 추가한 거래를 여기서 찾을 수 있어요.',
}
