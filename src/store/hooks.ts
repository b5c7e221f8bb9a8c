import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppServices } from '../services/AppServices';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}
