import type { ChannelKind } from '@recado/contracts/channels'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS } from '@/theme/tokens'

import { ChannelIcon } from './ChannelIcon'

const useStyles = createThemedStyles(colors => ({
  avatar: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full, backgroundColor: colors.controlBackground },
  channel: { position: 'absolute', right: -4, bottom: -4, padding: 2, borderRadius: RADIUS.full, backgroundColor: colors.surface },
}))

function getInitials(name: string): string {
  const words = name.match(/\p{L}[\p{L}\p{M}]*/gu) ?? []
  return words.slice(0, 2).map(word => [...word][0]).join('').toUpperCase()
}

export function Avatar({ name, channelKind }: { name: string, channelKind?: ChannelKind }): ReactNode {
  const styles = useStyles()
  const initials = getInitials(name)
  return (
    <View style={styles.avatar}>
      {initials
        ? <Text aria-hidden font="semibold" color="textSecondary" allowFontScaling={false}>{initials}</Text>
        : <Icon icon={User} color="textSecondary" />}
      {channelKind && <View style={styles.channel}><ChannelIcon kind={channelKind} size={18} /></View>}
    </View>
  )
}
