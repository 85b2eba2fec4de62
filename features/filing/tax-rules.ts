/** Every statutory rate, cap and threshold besides the 10% rate. docs/tax-rules.md explains them. */

interface DatedValue<Value> {
  /** The first date on which the value applies. Null is the start of the app's records. */
  effectiveDate: string | null
  value: Value
}

export interface TaxRule<Value> {
  article: string
  /** Oldest first. */
  values: [DatedValue<Value>, ...DatedValue<Value>[]]
}

export const TAX_RULES = {
  deadlineDay: {
    article: '부가가치세법 48조, 49조',
    values: [{ effectiveDate: null, value: 25 }],
  },
  preliminaryNotice: {
    article: '부가가치세법 48조 3항',
    values: [{ effectiveDate: null, value: { percent: 50n, unit: 1_000n, minimum: 500_000n } }],
  },
  quarterlySupplyMinimum: {
    article: '부가가치세법 48조 3항, 시행령 90조 4항',
    values: [{ effectiveDate: null, value: 150_000_000n }],
  },
  cardCredit: {
    article: '부가가치세법 46조',
    values: [
      {
        effectiveDate: null,
        value: { perMille: 13n, annualCap: 10_000_000n, supplyMaximum: 1_000_000_000n },
      },
      {
        effectiveDate: '2028-01-01',
        value: { perMille: 10n, annualCap: 5_000_000n, supplyMaximum: 1_000_000_000n },
      },
    ],
  },
  eFilingCredit: {
    article: '조세특례제한법 104조의8, 시행령 104조의5',
    values: [
      { effectiveDate: null, value: 10_000n },
      { effectiveDate: '2026-02-27', value: 5_000n },
    ],
  },
  paymentUnit: {
    article: '국고금 관리법 47조',
    values: [{ effectiveDate: null, value: 10n }],
  },
} satisfies Record<string, TaxRule<unknown>>

export function getRuleValue<Value>({ values }: TaxRule<Value>, date: string): Value {
  const inForce = values.filter(({ effectiveDate }) => !effectiveDate || effectiveDate <= date)
  return (inForce.at(-1) ?? values[0]).value
}
