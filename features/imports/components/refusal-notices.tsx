import { View } from 'react-native'

import { Notice } from '@/components/data/notice'
import { useI18n } from '@/lib/i18n'

import type { FileRefusal } from '../file-refusal'

export function RefusalNotices({ refusals }: { refusals: FileRefusal[] }) {
  const { errors } = useI18n().messages.imports
  if (refusals.length === 0) return null
  return (
    <View role="alert" aria-live="assertive" testID="import-refusals" className="gap-2">
      {refusals.map(({ fileName, cause, subject }, index) => (
        <Notice
          key={index}
          icon="alert-circle-outline"
          tint="purchase"
          title={errors.refused(fileName)}
          description={errors.refusals[cause](subject)}
        />
      ))}
    </View>
  )
}
