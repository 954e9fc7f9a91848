export { RouteErrorBoundary as ErrorBoundary } from '../../components/common/RouteErrorBoundary';
export { AnalysisScreen as default } from '../../components/analysis/AnalysisScreen';
