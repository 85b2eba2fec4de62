export const en = {
  title: 'Business and credits',
  firstUseTitle: 'First, which describes your business?',
  firstUseDetail: 'The lines below follow your answers.',
  confirm: 'Confirm',
  appliesFrom: (returnName: string) => `From the ${returnName} on`,
  scopeNote:
    'Later returns follow these choices, unless you saved others for them. Simplified taxpayers (간이과세자) are not covered.',
  businessType: 'Business type',
  businessTypes: {
    soleProprietor: 'Sole proprietor',
    smallCorporation: 'Small corporation',
    quarterlyCorporation: 'Quarterly corporation',
  },
  businessTypeDetails: {
    soleProprietor: () => 'Registered in your own name. Files twice a year.',
    smallCorporation: (supply: string) =>
      `Under ${supply} of sales last half-year. Files twice a year.`,
    quarterlyCorporation: (supply: string) =>
      `${supply} or more of sales last half-year. Files four times a year.`,
  },
  threshold: (compactAmount: string) => `₩${compactAmount}`,
  credits: 'Credits',
  cardCredit: 'Card sales credit',
  cardCreditDetail: (percent: number, supplyMaximum: string) =>
    `${percent}% of card and cash-receipt sales, if you mainly serve consumers and sold at most ${supplyMaximum} last year.`,
  eFilingCredit: 'E-filing credit',
  eFilingCreditDetail: (amount: string) =>
    `${amount} off a final return that you file yourself on Hometax.`,
  earlyRefund: 'Early refund',
  earlyRefundDetail:
    'You claimed this refund early, for exports or equipment. Otherwise it comes off the final return.',
}

export const ko: typeof en = {
  title: '사업자 유형·공제',
  firstUseTitle: '먼저, 어떤 사업자인지 알려 주세요',
  firstUseDetail: '고른 내용에 맞춰 아래 금액을 계산해요.',
  confirm: '확인',
  appliesFrom: (returnName) => `${returnName}부터 적용돼요`,
  scopeNote:
    '따로 저장한 내용이 없으면 이후 신고에도 똑같이 적용돼요. 간이과세자는 지원하지 않아요.',
  businessType: '사업자 유형',
  businessTypes: {
    soleProprietor: '개인 일반과세자',
    smallCorporation: '소규모 법인',
    quarterlyCorporation: '분기 신고 법인',
  },
  businessTypeDetails: {
    soleProprietor: () => '개인 이름으로 낸 사업자 · 연 2회 신고',
    smallCorporation: (supply) => `직전 반기 매출이 ${supply} 미만 · 연 2회 신고`,
    quarterlyCorporation: (supply) => `직전 반기 매출이 ${supply} 이상 · 연 4회 신고`,
  },
  threshold: (compactAmount) => `${compactAmount} 원`,
  credits: '세액공제',
  cardCredit: '신용카드 발행 세액공제',
  cardCreditDetail: (percent, supplyMaximum) =>
    `주로 소비자를 상대하고 작년 매출이 ${supplyMaximum} 이하라면 카드·현금영수증 매출의 ${percent}%를 공제해요.`,
  eFilingCredit: '전자신고 세액공제',
  eFilingCreditDetail: (amount) => `홈택스에서 직접 확정신고하면 ${amount}을 공제해요.`,
  earlyRefund: '조기환급 신청',
  earlyRefundDetail:
    '수출이나 시설 투자로 먼저 환급받았다면 켜 주세요. 끄면 환급액을 확정신고에서 빼요.',
}
