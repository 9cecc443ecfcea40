/** The route parameters of the link and order editors. With `conversationId`, saving also sends the result there. */
export interface SaleRecipient {
  customerId?: string
  conversationId?: string
}
