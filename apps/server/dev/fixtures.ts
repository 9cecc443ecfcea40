import type { MetaAccount } from '../test/fakes/meta/graph-state.ts'
import { buildMetaAccount } from '../test/fakes/meta/graph-state.ts'

export const TEST_LOGINS = {
  demoOwner: 'owner@demo.test',
  demoAgent: 'agent@demo.test',
  emptyOwner: 'owner@empty.test',
}

export const DEMO_BUSINESS_NAME = 'Nutrición Vital'

export const DEMO_ACCOUNTS = {
  whatsapp: buildMetaAccount({
    externalAccountId: '800100200300400',
    businessAccountId: '700100200300400',
    displayName: DEMO_BUSINESS_NAME,
    accessToken: 'dev_whatsapp_token',
  }),
  instagram: buildMetaAccount({
    kind: 'instagram',
    externalAccountId: '17840000000000042',
    displayName: DEMO_BUSINESS_NAME,
    username: 'nutricionvital',
    accessToken: 'dev_instagram_token',
  }),
  messenger: buildMetaAccount({ kind: 'messenger', externalAccountId: '610020030040050', displayName: DEMO_BUSINESS_NAME, accessToken: 'dev_messenger_token' }),
}

const UNUSED_ACCOUNT_NAME = 'Taller Norte'

/** No seeded business connects these accounts, so they are free for trying Settings > Channels. */
export const UNUSED_ACCOUNTS = {
  whatsapp: buildMetaAccount({
    externalAccountId: '800100200300401',
    businessAccountId: '700100200300401',
    displayName: UNUSED_ACCOUNT_NAME,
    accessToken: 'dev_unused_whatsapp_token',
  }),
  instagram: buildMetaAccount({
    kind: 'instagram',
    externalAccountId: '17840000000000043',
    displayName: UNUSED_ACCOUNT_NAME,
    username: 'tallernorte',
    accessToken: 'dev_unused_instagram_token',
  }),
  messenger: buildMetaAccount({
    kind: 'messenger',
    externalAccountId: '610020030040051',
    displayName: UNUSED_ACCOUNT_NAME,
    accessToken: 'dev_unused_messenger_token',
  }),
}

export const META_ACCOUNTS: MetaAccount[] = [...Object.values(DEMO_ACCOUNTS), ...Object.values(UNUSED_ACCOUNTS)]
