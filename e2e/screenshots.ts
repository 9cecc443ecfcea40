// Usage: npm run screenshots -- [scene name prefix ...]
// Writes e2e/output/<scene>.png with the scene in light, in dark, and in Spanish at 320 pt.
import { mkdir, readdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import { createInstance } from 'i18next'
import sharp from 'sharp'

import { TEST_LOGINS } from '../apps/server/dev/fixtures.ts'
import { startBrowserSession } from './browser-session.ts'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'output')
const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/src/locales')
const ANIMATION_DURATION_MS = 700
const VARIANTS = [
  { locale: 'en', width: 390, colorSchemes: ['light', 'dark'] },
  { locale: 'es', width: 320, colorSchemes: ['light'] },
]

async function loadScenes(namePrefixes) {
  const fileNames = await readdir(path.join(import.meta.dirname, 'scenes'))
  const modules = await Promise.all(fileNames.map(fileName => import(`./scenes/${fileName}`)))
  const scenes = modules.flatMap(module => module.SCENES)
  return scenes.filter(({ name }) => namePrefixes.length === 0 || namePrefixes.some(prefix => name.startsWith(prefix)))
}

async function createTranslator(locale) {
  const directory = path.join(LOCALES_DIRECTORY, locale)
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.json'))
  const namespaces = await Promise.all(fileNames.map(async fileName => [path.parse(fileName).name, JSON.parse(await readFile(path.join(directory, fileName)))]))
  return createInstance().init({ lng: locale, resources: { [locale]: Object.fromEntries(namespaces) }, interpolation: { escapeValue: false } })
}

async function captureVariant(session, { email = TEST_LOGINS.demoOwner, location, prepareScene }, variant) {
  const t = await createTranslator(variant.locale)
  const { page, api } = await session.openApp({ email, location, ...variant })
  const pressButton = name => page.getByRole('button', { name, exact: true }).last().click()
  await page.getByRole('heading').first().waitFor()
  await prepareScene?.({ page, api, t, pressButton, server: session.server })
  await page.getByRole('progressbar', { name: t('common:loading') }).first().waitFor({ state: 'hidden' })
  const images = []
  for (const colorScheme of variant.colorSchemes) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    images.push(await page.screenshot())
  }
  await page.close()
  return images
}

async function captureScene(session, scene) {
  const images = (await Promise.all(VARIANTS.map(variant => captureVariant(session, scene, variant)))).flat()
  const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}.png`)
  await sharp(images, { join: { across: images.length, shim: 16, background: '#d4d4d4' } }).png().toFile(outputPath)
  console.log(outputPath)
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
const scenes = await loadScenes(process.argv.slice(2))
const session = await startBrowserSession()
for (const scene of scenes) {
  await captureScene(session, scene).catch((error) => {
    console.error(`Scene ${scene.name} failed: ${error.message}`)
    process.exitCode = 1
  })
}
await session.stop()
