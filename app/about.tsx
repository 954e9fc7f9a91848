export { AboutScreen as default } from '../components/about/AboutScreen';
export { RouteErrorBoundary as ErrorBoundary } from '../components/common/RouteErrorBoundary';
