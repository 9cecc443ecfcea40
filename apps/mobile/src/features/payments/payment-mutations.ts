import type { PaymentLink, PaymentLinkInput } from '@recado/contracts/payments'
import { paymentLinkSchema } from '@recado/contracts/payments'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'

import { applyPaymentLink } from './payment-cache'

async function requestLinkChange(path: string, method: 'POST' | 'DELETE', body?: PaymentLinkInput): Promise<PaymentLink> {
  const link = await requestApi(path, { method, body, schema: paymentLinkSchema })
  applyPaymentLink(link)
  return link
}

export function createPaymentLink(body: PaymentLinkInput): Promise<PaymentLink> {
  return requestLinkChange('/api/payment-links', 'POST', body)
}

export function cancelPaymentLink(linkId: string): Promise<PaymentLink> {
  return requestLinkChange(`/api/payment-links/${linkId}/cancel`, 'POST')
}

export function dismissPaymentFlag(linkId: string): Promise<PaymentLink> {
  return requestLinkChange(`/api/payment-links/${linkId}/flag`, 'DELETE')
}

export async function sendPaymentLink(linkId: string): Promise<void> {
  await requestApi(`/api/payment-links/${linkId}/send`, { method: 'POST', schema: z.unknown() })
}
