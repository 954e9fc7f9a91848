export { RouteErrorBoundary as ErrorBoundary } from '../../components/common/RouteErrorBoundary';
export { ProjectsScreen as default } from '../../components/projects/ProjectsScreen';
