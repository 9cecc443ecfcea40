import type { ChannelKind } from '@recado/contracts/channels'
import type { Token, Tokens } from 'marked'
import { Lexer } from 'marked'

interface InlineMarks {
  strong: string
  em: string
  del: string
}

const WHATSAPP_MARKS: InlineMarks = { strong: '*', em: '_', del: '~' }
const NO_MARKS: InlineMarks = { strong: '', em: '', del: '' }

function renderTokens(tokens: Token[] | undefined, marks: InlineMarks): string {
  return tokens?.map(token => renderToken(token, marks)).join('') ?? ''
}

function renderList(items: Tokens.ListItem[], firstNumber: number | '', marks: InlineMarks): string {
  return items
    .map((item, index) => {
      const bullet = firstNumber === '' ? '•' : `${firstNumber + index}.`
      const blocks = item.tokens.map(token => renderToken(token, marks).trim()).filter(Boolean)
      return `${bullet} ${blocks.join('\n').replaceAll('\n', '\n  ')}`
    })
    .join('\n')
}

function renderTable(rows: Tokens.TableCell[][], marks: InlineMarks): string {
  return rows.map(cells => cells.map(cell => renderTokens(cell.tokens, marks)).join(' · ')).join('\n')
}

/** The href of a bare address can have a scheme that its text lacks. */
function isBareAddress(text: string, href: string): boolean {
  return href === text || (href.endsWith(text) && text.includes('.'))
}

function renderToken(token: Token, marks: InlineMarks): string {
  switch (token.type) {
    case 'strong':
      return marks.strong + renderTokens(token.tokens, marks) + marks.strong
    case 'em':
      return marks.em + renderTokens(token.tokens, marks) + marks.em
    case 'del':
      return marks.del + renderTokens(token.tokens, marks) + marks.del
    case 'heading':
      return `${marks.strong}${renderTokens(token.tokens, NO_MARKS)}${marks.strong}\n\n`
    case 'link':
      return isBareAddress(token.text, token.href) ? token.text : `${renderTokens(token.tokens, marks)}: ${token.href}`
    case 'image':
      return token.href
    case 'list':
      return `${renderList(token.items, token.start, marks)}\n\n`
    case 'table':
      return `${renderTable([token.header, ...token.rows], marks)}\n\n`
    case 'paragraph':
    case 'blockquote':
      return `${renderTokens(token.tokens, marks).trim()}\n\n`
    case 'text':
      return token.tokens ? renderTokens(token.tokens, marks) : token.raw
    case 'code':
      return `${token.text}\n\n`
    case 'codespan':
    case 'escape':
      return token.text
    case 'br':
      return '\n'
    case 'def':
    case 'hr':
    case 'space':
      return ''
    default:
      return token.raw
  }
}

export function stripMarkdown(markdown: string): string {
  return renderTokens(Lexer.lex(markdown), NO_MARKS).trim()
}

/** WhatsApp has inline marks of its own; Instagram and Messenger show plain text. */
export function formatForChannel(markdown: string, channelKind: ChannelKind): string {
  return channelKind === 'whatsapp' ? renderTokens(Lexer.lex(markdown), WHATSAPP_MARKS).trim() : stripMarkdown(markdown)
}
