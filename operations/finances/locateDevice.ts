import { AppError } from '../../data/errors/AppError';
import { requestPermission } from '../permissions';
import type { Coordinates } from '../../models/coordinates';
import type { Context } from '../context';

export async function locateDevice(context: Context): Promise<Coordinates> {
  const status = await requestPermission(context, 'location');
  if (status !== 'granted') {
    throw new AppError(
      'currentLocationDenied',
      `location permission must be granted; received ${status}`,
    );
  }
  return context.services.getCurrentLocation().catch((error: unknown) => {
    throw new AppError(
      'currentLocationUnavailable',
      `getCurrentLocation failed: ${String(error)}`,
    );
  });
}
