import type { JsonBody } from '../../api-client.ts'
import type { GraphState, MetaAccount, SentButton, SentMessage } from './graph-state.ts'
import { listAccountTemplates } from './template-routes.ts'

export type ReceivedContent = Pick<SentMessage, 'text' | 'fileId' | 'buttons'>

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g

function listParameters(request: JsonBody, type: string, index?: string): JsonBody[] {
  return request.components?.find((component: JsonBody) => component.type === type.toLowerCase() && component.index === index)?.parameters ?? []
}

function findValue(parameters: JsonBody[], name: string): string | undefined {
  const parameter = /^\d+$/.test(name) ? parameters[Number(name) - 1] : parameters.find(({ parameter_name }) => parameter_name === name)
  return parameter?.text
}

function hasValidParameters(request: JsonBody, { type, format = 'TEXT', text = '' }: JsonBody): boolean {
  const parameters = listParameters(request, type)
  if (format !== 'TEXT') {
    return parameters[0]?.type === format.toLowerCase()
  }
  const values = [...new Set<string>(text.match(PLACEHOLDER_PATTERN))].map(placeholder => findValue(parameters, placeholder.slice(2, -2)))
  return values.length === parameters.length && values.every(value => value && !/[\n\t]| {5}/.test(value))
}

function renderButton(request: JsonBody, { type, text }: JsonBody, index: number): SentButton {
  const payload = listParameters(request, 'button', String(index))[0]?.payload ?? text
  return type === 'QUICK_REPLY' ? { title: text, payload } : { title: text }
}

/** What the customer receives for the `template` of a send request, or the code with which Meta refuses it. */
export function renderTemplateRequest(state: GraphState, account: MetaAccount, request: JsonBody): ReceivedContent | { graphCode: number } {
  const template = listAccountTemplates(state, account).find(({ name, language }) => name === request.name && language === request.language.code)
  if (template?.status !== 'APPROVED') {
    return { graphCode: template?.status === 'PAUSED' ? 132015 : 132001 }
  }
  if (!template.components.every(component => hasValidParameters(request, component))) {
    return { graphCode: 132000 }
  }
  const lines = template.components
    .filter(component => component.text)
    .map(({ type, text }) => text.replaceAll(PLACEHOLDER_PATTERN, (_placeholder: string, name: string) => findValue(listParameters(request, type), name)))
  const [headerParameter] = listParameters(request, 'header')
  return {
    text: lines.join('\n'),
    fileId: headerParameter?.[headerParameter.type].id,
    buttons: template.components.flatMap(component => component.buttons ?? []).map((button, index) => renderButton(request, button, index)),
  }
}
