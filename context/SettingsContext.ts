import { createContext } from 'react';
import type { Settings } from '../models/records/settings';

export const SettingsContext = createContext<Settings | null>(null);
