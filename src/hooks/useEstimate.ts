import { EstimateContext, type EstimateContextValue } from '../context/projectContexts';
import { useRequiredContext } from '../context/useRequiredContext';

/** For a component that must keep working when the estimate fails, so the edit can be undone. */
export function useEstimateStatus(): EstimateContextValue {
  return useRequiredContext(EstimateContext, 'ProjectProvider');
}

/** Throws a failed estimate's error to the tab's error boundary. */
export function useEstimate(): Omit<EstimateContextValue, 'error'> {
  const status = useEstimateStatus();
  if (status.error) throw status.error;
  return status;
}
