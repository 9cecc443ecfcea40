import { find as findLinks } from 'linkifyjs'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { openLink } from '@/lib/open-link'

// A customer's text must not open a local file or another app's scheme.
const OPENABLE_LINK_PATTERN = /^(?:https?|mailto):/i

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })

export function LinkedText({ text }: { text: string }): ReactNode {
  const segments: ReactNode[] = []
  let offset = 0
  for (const link of findLinks(text, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE_LINK_PATTERN.test(href))) {
    segments.push(text.slice(offset, link.start), <Text key={link.start} role="link" color="human" style={styles.link} onPress={() => openLink(link.href)}>{link.value}</Text>)
    offset = link.end
  }
  return <Text>{[...segments, text.slice(offset)]}</Text>
}
