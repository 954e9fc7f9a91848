export { RouteErrorBoundary as ErrorBoundary } from '../../components/common/RouteErrorBoundary';
export { WorkspaceScreen as default } from '../../components/workspace/WorkspaceScreen';
