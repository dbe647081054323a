import type { PickedDocument } from '../../models/services/transferServices';
import type { Context } from '../context';

export function pickDocument({
  services,
}: Context): Promise<PickedDocument | null> {
  return services.pickDocument();
}

/** Removes the picker's copy in the cache, never the user's own file. */
export function discardDocument({ services }: Context, uri: string): void {
  services.files.remove(uri);
}
