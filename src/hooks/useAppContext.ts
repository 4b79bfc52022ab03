import { AppContext, type AppContextValue } from '../context/AppContext';
import { useRequiredContext } from '../context/useRequiredContext';

export function useAppContext(): AppContextValue {
  return useRequiredContext(AppContext, 'AppProvider');
}
