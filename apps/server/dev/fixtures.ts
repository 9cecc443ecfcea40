import type { MetaAccount } from '../test/fakes/meta/graph-state.ts'
import { buildMetaAccount } from '../test/fakes/meta/graph-state.ts'

export const TEST_LOGINS = {
  demoOwner: 'owner@demo.test',
  demoAgent: 'agent@demo.test',
  emptyOwner: 'owner@empty.test',
}

export const DEMO_BUSINESS_NAME = 'Nutrición Vital'

export const WHATSAPP_ACCOUNT = buildMetaAccount({
  externalAccountId: '800100200300400',
  businessAccountId: '700100200300400',
  displayName: DEMO_BUSINESS_NAME,
  accessToken: 'dev_whatsapp_token',
})

/** No seeded business connects this number, so it is free for trying Settings > Channels. */
export const UNUSED_WHATSAPP_ACCOUNT = buildMetaAccount({
  externalAccountId: '800100200300401',
  businessAccountId: '700100200300401',
  displayName: 'Taller Norte',
  accessToken: 'dev_unused_token',
})

export const META_ACCOUNTS: MetaAccount[] = [WHATSAPP_ACCOUNT, UNUSED_WHATSAPP_ACCOUNT]
