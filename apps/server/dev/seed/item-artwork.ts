import sharp from 'sharp'

const LEAF = '<path d="M86 126c0-18 12-26 30-26 0 18-10 28-26 26l-4 6z" fill="currentColor"/>'

/** Drawn on a 200 by 200 canvas in the item's colour. */
const SHAPES = {
  jar: `<rect x="64" y="38" width="72" height="20" rx="5" fill="#3f3a36"/><rect x="54" y="56" width="92" height="108" rx="16" fill="currentColor"/>
    <rect x="54" y="88" width="92" height="54" fill="#fff"/>${LEAF}`,
  bottle: `<rect x="82" y="40" width="36" height="22" rx="4" fill="#fff"/>
    <path d="M86 62h28v6q20 4 20 22v64q0 10-10 10H76q-10 0-10-10V90q0-18 20-22z" fill="currentColor"/>
    <rect x="74" y="92" width="52" height="50" rx="4" fill="#fff"/>${LEAF}<rect x="140" y="153" width="26" height="11" rx="6" fill="#f5b93c"/>`,
  pouch: `<path d="M62 40h76l10 114q0 10-10 10H62q-10 0-10-10z" fill="currentColor"/><path d="M61 52h78" stroke="#fff" stroke-width="2" opacity=".6"/>
    <circle cx="100" cy="114" r="29" fill="#fff"/>${LEAF}`,
  laptop: `<rect x="40" y="62" width="120" height="92" rx="8" fill="#3f3a36"/><rect x="47" y="69" width="106" height="78" rx="3" fill="#fff"/>
    <circle cx="100" cy="100" r="15" fill="currentColor"/><path d="M70 147c0-36 60-36 60 0z" fill="currentColor"/>
    <rect x="128" y="75" width="19" height="14" rx="3" fill="currentColor" opacity=".4"/><rect x="26" y="154" width="148" height="10" rx="5" fill="#8a837d"/>`,
  clipboard: `<rect x="54" y="44" width="92" height="120" rx="10" fill="currentColor"/><rect x="63" y="56" width="74" height="99" rx="4" fill="#fff"/>
    <rect x="82" y="37" width="36" height="20" rx="6" fill="#3f3a36"/>
    <path d="M73 82l4 4 8-9M94 82h32M73 106l4 4 8-9M94 106h32M73 130l4 4 8-9M94 130h20"
      fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round"/>`,
  apple: `<path d="M100 74c-40-20-62 16-48 54 10 28 28 42 48 33 20 9 38-5 48-33 14-38-8-74-48-54z" fill="currentColor"/>
    <path d="M102 66c0-20 12-28 30-28 0 18-10 28-30 28z" fill="#4d7c0f"/>
    <path d="M68 106q0-14 12-17" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" opacity=".6"/>`,
}

export interface Artwork {
  shape: keyof typeof SHAPES
  color: string
}

export function drawItemImage({ shape, color }: Artwork): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 200 200" color="${color}">
    <rect width="200" height="200" fill="#fff"/><rect width="200" height="200" fill="currentColor" opacity=".16"/>
    <ellipse cx="100" cy="165" rx="64" ry="6" fill="currentColor" opacity=".2"/>${SHAPES[shape]}</svg>`
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer()
}
