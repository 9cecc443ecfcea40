import sharp from 'sharp'

const SHAKER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#e8dfd0"/>
  <rect y="440" width="800" height="160" fill="#b98d5f"/>
  <ellipse cx="420" cy="508" rx="120" ry="18" fill="#9c7347"/>
  <path d="M305 190h190l-20 295a22 22 0 0 1-22 20h-106a22 22 0 0 1-22-20z" fill="#4c8fd6"/>
  <rect x="292" y="140" width="216" height="56" rx="14" fill="#23364d"/>
  <rect x="420" y="96" width="56" height="54" rx="12" fill="#23364d"/>
  <path d="M345 260h44M348 315h30M351 370h44M354 425h30" stroke="#dbeafe" stroke-width="7" stroke-linecap="round"/>
</svg>`

/** A customer's photo of a shaker bottle on a table. */
export function drawSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(SHAKER_SVG)).jpeg().toBuffer()
}
