/** Server modules from the lowest layer to the highest. A module imports only modules of lower layers. */
const MODULE_LAYERS = [
  ['businesses', 'media'],
  ['auth', 'notifications'],
  ['channels', 'team'],
  ['templates', 'knowledge', 'catalog', 'customers'],
  ['conversations'],
  ['payments'],
  ['agenda', 'orders', 'campaigns'],
  ['assistant'],
  ['ingestion', 'checkout'],
  ['billing', 'crm', 'onboarding', 'account-deletion', 'retention'],
]

const layerRules = MODULE_LAYERS.map((moduleNames, layerIndex) => ({
  name: `module-layer-${layerIndex}`,
  from: { path: `^apps/server/src/modules/(${moduleNames.join('|')})/` },
  to: { path: `^apps/server/src/modules/(${MODULE_LAYERS.slice(layerIndex).flat().join('|')})/`, pathNot: '^apps/server/src/modules/$1/' },
}))

const boundaryRules = [
  {
    name: 'production-code-imports-no-tooling',
    from: { path: '^apps/[^/]+/(src/|app/|index\\.ts)' },
    to: { path: '^apps/[^/]+/(dev|test|bench)/' },
  },
  {
    name: 'shared-code-imports-no-module',
    from: { path: '^apps/server/src/(http|infrastructure|integrations)/' },
    to: { path: '^apps/server/src/modules/' },
  },
  {
    name: 'integrations-import-no-table',
    from: { path: '^apps/server/src/integrations/' },
    to: { path: '^packages/db/' },
  },
  {
    name: 'packages-import-no-app',
    from: { path: '^packages/' },
    to: { path: '^apps/' },
  },
  {
    name: 'no-runtime-cycle',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
]

export default {
  forbidden: [...layerRules, ...boundaryRules].map(rule => ({ ...rule, severity: 'error' })),
  options: {
    exclude: ['node_modules', '/dist/', '/\\.expo/', '\\.test\\.tsx?$'],
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
}
