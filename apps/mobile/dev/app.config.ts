import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Recado preview',
  slug: 'recado-preview',
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: `http://localhost:${process.env.PORT || 3000}` },
}

export default config
