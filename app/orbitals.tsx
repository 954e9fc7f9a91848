export { RouteErrorBoundary as ErrorBoundary } from '../components/common/RouteErrorBoundary';
export { OrbitalScreen as default } from '../components/orbitals/OrbitalScreen';
