import { createContext } from 'react';

import type { Engine } from '@/playback/startEngine';
import type { AppStorage } from '@/storage/openStorage';

import { useRequiredContext } from './useRequiredContext';

export interface Services {
  readonly engine: Engine;
  readonly storage: AppStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
