import { use } from 'react';
import { ServicesContext } from './ServicesContext';
import type { Services } from '../models/services/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
