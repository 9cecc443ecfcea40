import type { ReplyButton } from '@recado/contracts/message-content'
import type { FilledTemplate, TemplateButton, TemplateContent, TemplateValues } from '@recado/contracts/template-content'
import { isMediaHeader, isPositionalName, listTextVariables } from '@recado/contracts/template-content'

function buildTextExample(component: 'header' | 'body', text: string, examples: TemplateValues): object | undefined {
  const variables = listTextVariables(component, text)
  if (variables.length === 0) {
    return undefined
  }
  if (!variables.every(({ name }) => isPositionalName(name))) {
    return { [`${component}_text_named_params`]: variables.map(({ key, name }) => ({ param_name: name, example: examples[key] })) }
  }
  const values = variables.map(({ key }) => examples[key])
  return component === 'body' ? { body_text: [values] } : { header_text: values }
}

function buildButtonDefinition({ type, text, value }: TemplateButton, index: number, examples: TemplateValues): object {
  const [variable] = listTextVariables(`button${index}`, value)
  return {
    type: type.toUpperCase(),
    text,
    ...type === 'url' && { url: value, example: variable && [examples[variable.key]] },
    ...type === 'phone_number' && { phone_number: value.replaceAll(/[^\d+]/g, '') },
  }
}

/** The `components` of a request that creates a template. */
export function buildDefinitionComponents(
  { headerType, headerText, body, footer, buttons }: TemplateContent,
  examples: TemplateValues,
  headerHandle?: string,
): object[] {
  return [
    headerType === 'text' && { type: 'HEADER', format: 'TEXT', text: headerText, example: buildTextExample('header', headerText, examples) },
    isMediaHeader(headerType) && { type: 'HEADER', format: headerType.toUpperCase(), example: { header_handle: [headerHandle] } },
    { type: 'BODY', text: body, example: buildTextExample('body', body, examples) },
    footer !== '' && { type: 'FOOTER', text: footer },
    buttons.length > 0 && { type: 'BUTTONS', buttons: buttons.map((button, index) => buildButtonDefinition(button, index, examples)) },
  ].filter(component => component !== false)
}

/** The `components` of a request that sends a template. The payloads of `replyButtons` go to its quick replies, in order. */
export function buildSendComponents({ content, values }: FilledTemplate, mediaParameter: object | undefined, replyButtons: ReplyButton[]): object[] {
  const quickReplies = content.buttons.filter(button => button.type === 'quick_reply')

  function buildTextParameters(component: string, text: string): object[] {
    return listTextVariables(component, text).map(({ key, name }) => ({
      type: 'text',
      text: values[key],
      ...!isPositionalName(name) && { parameter_name: name },
    }))
  }

  function buildButtonParameters(button: TemplateButton, index: number): object[] {
    const payload = replyButtons[quickReplies.indexOf(button)]?.payload
    return payload ? [{ type: 'payload', payload }] : buildTextParameters(`button${index}`, button.value)
  }

  return [
    { type: 'header', parameters: mediaParameter ? [mediaParameter] : buildTextParameters('header', content.headerText) },
    { type: 'body', parameters: buildTextParameters('body', content.body) },
    ...content.buttons.map((button, index) => ({
      type: 'button',
      sub_type: button.type,
      index: String(index),
      parameters: buildButtonParameters(button, index),
    })),
  ].filter(component => component.parameters.length > 0)
}
