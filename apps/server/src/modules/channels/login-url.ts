import type { ChannelKind, LoginUrlQuery } from '@recado/contracts/channels'

import type { Config } from '../../config.ts'
import { ApiError } from '../../http/errors.ts'

export const SIGNUP_PAGE_PATH = '/connect/whatsapp'
export const CALLBACK_PAGE_PATH = '/connect/callback'

const MESSENGER_SCOPES = 'pages_messaging,pages_manage_metadata,pages_show_list,pages_read_engagement,business_management'

export function getRedirectUri(config: Config): string {
  return config.PUBLIC_URL + CALLBACK_PAGE_PATH
}

function requireConfigId(kind: ChannelKind, configId: string | undefined): string {
  if (!configId) {
    throw new ApiError('channel_login_unavailable', `META_${kind.toUpperCase()}_CONFIG_ID is not set`)
  }
  return configId
}

/** The page that the app opens in the system browser. The app generates `state` and checks it when the browser returns. */
export function buildLoginUrl(config: Config, { kind, state }: LoginUrlQuery): string {
  if (kind === 'whatsapp') {
    requireConfigId(kind, config.META_WHATSAPP_CONFIG_ID)
    return `${config.PUBLIC_URL}${SIGNUP_PAGE_PATH}?${new URLSearchParams({ state })}`
  }
  const query = new URLSearchParams({ client_id: config.META_APP_ID, redirect_uri: getRedirectUri(config), response_type: 'code', state })
  if (kind === 'instagram') {
    query.set('config_id', requireConfigId(kind, config.META_INSTAGRAM_CONFIG_ID))
  }
  else {
    query.set('scope', MESSENGER_SCOPES)
  }
  return `${config.META_LOGIN_URL}?${query}`
}
