export { RouteErrorBoundary as ErrorBoundary } from '../components/common/RouteErrorBoundary';
export { EditorScreen as default } from '../components/editor-2d/EditorScreen';
