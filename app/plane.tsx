export { RouteErrorBoundary as ErrorBoundary } from '../components/common/RouteErrorBoundary';
export { PlaneViewScreen as default } from '../components/surface/PlaneViewScreen';
