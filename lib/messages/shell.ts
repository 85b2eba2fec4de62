export const en = {
  appName: 'Mirisem',
  tabs: {
    calculator: 'Calculator',
    calendar: 'Calendar',
    payment: 'VAT Payment',
    settings: 'Settings',
  },
  notFoundTitle: 'This page does not exist',
  notFoundDescription: 'The link may be old or mistyped.',
  goHome: 'Go to the calculator',
  openFailedTitle: 'Could not open your records',
  openFailedDescription:
    'Nothing was deleted. Try again, or restart the phone. Do not remove the app: that would erase your records.',
  diskFullDescription:
    'The phone is out of storage. Nothing was deleted. Free some space and try again.',
  newerDatabaseTitle: 'Update Mirisem to continue',
  newerDatabaseDescription:
    'Your records were saved by a newer version of the app. They are untouched, and will open after the update.',
  crashTitle: 'Something went wrong',
  crashDescription: 'Your saved records are safe.',
}

export const ko: typeof en = {
  appName: '미리셈',
  tabs: { calculator: '계산기', calendar: '달력', payment: '부가세', settings: '설정' },
  notFoundTitle: '없는 화면이에요',
  notFoundDescription: '오래되었거나 잘못된 링크일 수 있어요.',
  goHome: '계산기로 가기',
  openFailedTitle: '기록을 열지 못했어요',
  openFailedDescription:
    '지워진 기록은 없어요. 다시 시도하거나 휴대폰을 껐다 켜 주세요. 앱을 삭제하면 기록도 함께 지워져요.',
  diskFullDescription:
    '휴대폰 저장 공간이 부족해요. 지워진 기록은 없으니 공간을 비우고 다시 시도해 주세요.',
  newerDatabaseTitle: '미리셈을 업데이트해 주세요',
  newerDatabaseDescription:
    '더 새로운 버전에서 저장한 기록이에요. 기록은 그대로 있고, 업데이트하면 바로 열려요.',
  crashTitle: '문제가 생겼어요',
  crashDescription: '저장한 기록은 안전해요.',
}
