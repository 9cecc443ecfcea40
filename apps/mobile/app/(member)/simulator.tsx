export { SimulatorContainer as default } from '@/features/simulator/SimulatorContainer'
