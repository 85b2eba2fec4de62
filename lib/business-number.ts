const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5]

export const BUSINESS_NUMBER_PATTERN = /^\d{10}$/

/** @param digits a business registration number without hyphens */
export function hasValidCheckDigit(digits: string): boolean {
  if (!BUSINESS_NUMBER_PATTERN.test(digits)) return false
  const weightedSum = CHECK_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    Math.floor((Number(digits[8]) * 5) / 10),
  )
  return (10 - (weightedSum % 10)) % 10 === Number(digits[9])
}

/** `124-81-00998` */
export function formatBusinessNumber(digits: string): string {
  return `${digits.slice(0, 3)}-${digits.slice(3, 5)}-${digits.slice(5)}`
}
