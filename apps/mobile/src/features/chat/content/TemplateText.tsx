import type { TemplateContent } from '@recado/contracts/template-content'
import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

import { ButtonLabels } from './ButtonLabels'
import { LinkedText } from './LinkedText'

export function TemplateText({ content: { headerText, body, footer, buttons } }: { content: TemplateContent }): ReactNode {
  return (
    <>
      {headerText !== '' && <Text font="semibold">{headerText}</Text>}
      <LinkedText text={body} />
      {footer !== '' && <Text size="secondary" color="textSecondary">{footer}</Text>}
      <ButtonLabels buttons={buttons} />
    </>
  )
}
