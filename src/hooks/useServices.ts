import type { Services } from '../api/services';
import { useAppContext } from './useAppContext';

export function useServices(): Services {
  return useAppContext().services;
}
