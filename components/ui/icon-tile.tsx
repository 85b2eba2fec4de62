import { View } from 'react-native'

import { Icon, type IconName } from './icon'
import { TINTS, type Tint } from './tints'

export function IconTile({ name, tint = 'sale' }: { name: IconName; tint?: Tint }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-control ${TINTS[tint].fill}`}>
      <Icon name={name} tone={TINTS[tint].tone} />
    </View>
  )
}
