export const en = {
  title: 'Calculator',
  rate: 'VAT 10%',
  mode: 'Direction',
  modes: { supply: 'Supply → Total', total: 'Total → Supply' },
  inputLabels: { supply: 'Supply price', total: 'Total including VAT' },
  copy: (name: string) => `Copy ${name}`,
  record: 'Record as a transaction',
  deleteDigit: 'Delete digit',
}

export const ko: typeof en = {
  title: '계산기',
  rate: '세율 10%',
  mode: '계산 방향',
  modes: { supply: '공급가액 → 합계', total: '합계 → 공급가액' },
  inputLabels: { supply: '공급가액', total: '합계 (부가세 포함)' },
  copy: (name) => `${name} 복사`,
  record: '거래로 기록하기',
  deleteDigit: '한 자리 지우기',
}
