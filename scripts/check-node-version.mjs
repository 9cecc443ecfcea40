// Plain JavaScript, so that it runs on the Node versions that cannot strip TypeScript types.
const REQUIRED_MAJOR_VERSION = 24

if (Number.parseInt(process.versions.node) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `Recado needs Node ${REQUIRED_MAJOR_VERSION} or later, and this is Node ${process.versions.node}. `
    + `Install Node ${REQUIRED_MAJOR_VERSION}, then run "npm ci" again.`,
  )
  process.exit(1)
}
