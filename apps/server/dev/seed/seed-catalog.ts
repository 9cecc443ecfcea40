import type { Item, ItemInput } from '@recado/contracts/catalog'

import type { ApiClient } from '../../test/api-client.ts'
import { createItem, uploadItemImage } from '../../test/factories/catalog.ts'
import type { Artwork } from './item-artwork.ts'
import { drawItemImage } from './item-artwork.ts'
import { ADDRESS, VIDEO_LINK } from './seed-agenda.ts'

const SAMPLE_ITEMS: (ItemInput & { artwork: Artwork })[] = [
  {
    name: 'Online consultation',
    description: 'A video call with a nutritionist to review your habits and agree on next steps.',
    price: '800',
    kind: 'service',
    durationMin: 45,
    isOnline: true,
    isPrepaid: true,
    videoLink: VIDEO_LINK,
    artwork: { shape: 'laptop', color: '#0f766e' },
  },
  {
    name: 'First visit',
    description: 'An assessment at the practice, with body composition and a first meal plan.',
    price: '950',
    kind: 'service',
    durationMin: 60,
    location: ADDRESS,
    artwork: { shape: 'apple', color: '#dc4a3d' },
  },
  {
    name: 'Follow-up visit',
    description: 'We measure your progress and adjust your plan.',
    price: '600',
    kind: 'service',
    durationMin: 30,
    location: ADDRESS,
    artwork: { shape: 'clipboard', color: '#3b6fb6' },
  },
  {
    name: 'Plant protein, vanilla',
    description: 'Pea and rice protein, 900 g. 30 servings.',
    price: '690',
    stock: 16,
    artwork: { shape: 'jar', color: '#b7791f' },
  },
  { name: 'Omega-3 capsules', description: 'Fish oil, 90 capsules of 1,000 mg.', price: '420', stock: 24, artwork: { shape: 'bottle', color: '#c2570c' } },
  { name: 'Matcha green tea', description: 'Organic ceremonial grade, 100 g.', price: '340', stock: 6, artwork: { shape: 'pouch', color: '#4d7c0f' } },
  { name: 'Magnesium glycinate', description: '120 capsules.', price: '380', stock: 0, artwork: { shape: 'bottle', color: '#7c5cbf' } },
  { name: 'Chía seeds', description: 'Grown in Jalisco, 500 g.', price: '129.50', stock: 40, artwork: { shape: 'pouch', color: '#7a5c48' } },
]

export async function seedCatalog(owner: ApiClient): Promise<Item[]> {
  return Promise.all(SAMPLE_ITEMS.map(async ({ artwork, ...input }) => {
    const imageKey = await uploadItemImage(owner, await drawItemImage(artwork))
    return createItem(owner, { ...input, imageKeys: [imageKey] })
  }))
}
