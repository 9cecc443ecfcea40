import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { createAppRoot } from '@/app-root'
import { readBuildConfig } from '@/lib/build-config'

import { previewServices } from './stand-ins/preview-services'

const buildConfig = readBuildConfig()
// The browser tests set this key to use a server of their own.
const apiUrl = localStorage.getItem('api-url') ?? buildConfig.apiUrl

registerRootComponent(createAppRoot({ apiUrl, services: previewServices, routeContext: require.context('../app') }))
