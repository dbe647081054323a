import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../models/routes/routes';

export const Stack = createNativeStackNavigator<Routes>();

/** The options of a form that opens over the current screen. */
export const MODAL = { presentation: 'modal' } as const;
