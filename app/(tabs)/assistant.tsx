export { RouteErrorBoundary as ErrorBoundary } from '../../components/common/RouteErrorBoundary';
export { AssistantScreen as default } from '../../components/assistant/AssistantScreen';
