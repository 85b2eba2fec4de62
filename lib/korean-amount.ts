import { numberToHangul } from 'es-hangul'

/** `백이십오만 원` */
export function spellWonInKorean(amount: number): string {
  return `${numberToHangul(amount, { spacing: true })} 원`
}
