import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'

import { createAppRoot } from '@/app-root'
import { nativeServices } from '@/device/native-services'
import { readBuildConfig } from '@/lib/build-config'
import { startCrashReporting } from '@/lib/crash-reporting'

const { apiUrl, sentryDsn } = readBuildConfig()

startCrashReporting(sentryDsn)
registerRootComponent(createAppRoot({ apiUrl, services: nativeServices, routeContext: require.context('./app') }))
