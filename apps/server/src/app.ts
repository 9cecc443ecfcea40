import { limitAuthenticatedBody, limitPublicBody } from './http/body-limit.ts'
import { ApiError, createErrorHandler } from './http/errors.ts'
import { createMonitoringRoutes } from './http/monitoring-routes.ts'
import { guardPublicPages, limitUploads } from './http/request-guards.ts'
import { logRequests } from './http/request-log.ts'
import type { Router } from './http/router.ts'
import { createRouter, serveOpenApiDocument } from './http/router.ts'
import type { ServerContext } from './infrastructure/context.ts'
import { createMetaDeletionRoutes } from './modules/account-deletion/meta-routes.ts'
import { createDeletionPageRoutes } from './modules/account-deletion/page-routes.ts'
import { createAccountDeletionRoutes } from './modules/account-deletion/routes.ts'
import { createAgendaRoutes } from './modules/agenda/routes.ts'
import { createAssistantRoutes } from './modules/assistant/routes.ts'
import { authenticateRequests } from './modules/auth/authentication.ts'
import { createAuthRoutes } from './modules/auth/routes.ts'
import { createPublicBillingRoutes } from './modules/billing/public-routes.ts'
import { createBillingRoutes } from './modules/billing/routes.ts'
import { createBusinessRoutes } from './modules/businesses/routes.ts'
import { createCampaignRoutes } from './modules/campaigns/routes.ts'
import { createCatalogRoutes } from './modules/catalog/routes.ts'
import { createPublicChannelRoutes } from './modules/channels/public-routes.ts'
import { createChannelRoutes } from './modules/channels/routes.ts'
import { createPublicCheckoutRoutes } from './modules/checkout/public-routes.ts'
import { createCheckoutRoutes } from './modules/checkout/routes.ts'
import { createConversationRoutes } from './modules/conversations/routes.ts'
import { createCrmRoutes } from './modules/crm/routes.ts'
import { createCustomerRoutes } from './modules/customers/routes.ts'
import { createIngestionRoutes } from './modules/ingestion/routes.ts'
import { createKnowledgeRoutes } from './modules/knowledge/routes.ts'
import { createMediaRoutes } from './modules/media/routes.ts'
import { createOnboardingRoutes } from './modules/onboarding/routes.ts'
import { createOrderRoutes } from './modules/orders/routes.ts'
import { createPaymentRoutes } from './modules/payments/routes.ts'
import { createTeamRoutes } from './modules/team/routes.ts'
import { createTemplateRoutes } from './modules/templates/routes.ts'

export function createApp(context: ServerContext): Router {
  const app = createRouter()
  app.onError(createErrorHandler(context.logger))
  app.notFound((c) => {
    throw new ApiError('not_found', `No route matches ${c.req.method} ${c.req.path}`)
  })
  app.use(logRequests(context))
  app.use(limitPublicBody)

  serveOpenApiDocument(app)
  app.route('/', createMonitoringRoutes(context))

  // Routes that take no session token.
  app.use(guardPublicPages(context))
  app.route('/', createAuthRoutes(context))
  app.route('/', createDeletionPageRoutes(context))
  app.route('/', createIngestionRoutes(context))
  app.route('/', createMetaDeletionRoutes(context))
  app.route('/', createPublicBillingRoutes(context))
  app.route('/', createPublicChannelRoutes(context))
  app.route('/', createPublicCheckoutRoutes(context))

  app.use('/api/*', authenticateRequests(context), limitUploads(context), limitAuthenticatedBody)
  app.route('/', createAccountDeletionRoutes(context))
  app.route('/', createAgendaRoutes(context))
  app.route('/', createAssistantRoutes(context))
  app.route('/', createBillingRoutes(context))
  app.route('/', createBusinessRoutes(context))
  app.route('/', createCampaignRoutes(context))
  app.route('/', createCatalogRoutes(context))
  app.route('/', createChannelRoutes(context))
  app.route('/', createCheckoutRoutes(context))
  app.route('/', createConversationRoutes(context))
  app.route('/', createCrmRoutes(context))
  app.route('/', createCustomerRoutes(context))
  app.route('/', createKnowledgeRoutes(context))
  app.route('/', createMediaRoutes(context))
  app.route('/', createOnboardingRoutes(context))
  app.route('/', createOrderRoutes(context))
  app.route('/', createPaymentRoutes(context))
  app.route('/', createTeamRoutes(context))
  app.route('/', createTemplateRoutes(context))
  return app
}
