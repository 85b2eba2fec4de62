import { AmountInput } from '@/components/ui/amount-input'

import { ValueRow } from './value-row'

interface AmountFieldRowProps {
  label: string
  /** 0 shows the empty field. */
  amount: number
  onChange(amount: number): void
}

/** A labelled field for an optional amount of 0 or more. */
export function AmountFieldRow({ label, amount, onChange }: AmountFieldRowProps) {
  return (
    <ValueRow label={label}>
      <AmountInput
        variant="inline"
        label={label}
        value={amount === 0 ? '' : String(amount)}
        onChange={(digits) => onChange(Number(digits))}
      />
    </ValueRow>
  )
}
