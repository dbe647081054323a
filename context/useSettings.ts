import { use } from 'react';
import { SettingsContext } from './SettingsContext';
import type { Settings } from '../models/records/settings';

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) {
    throw new Error('useSettings requires a SettingsContext provider');
  }
  return settings;
}
