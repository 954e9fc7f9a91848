export { RouteErrorBoundary as ErrorBoundary } from '../components/common/RouteErrorBoundary';
export { SearchScreen as default } from '../components/search/SearchScreen';
