import { isSameValue, mergeEnvelopes } from '../merge/envelopes';
import type { Envelope } from '../../models/envelope';
import type { Settings } from '../../models/records/settings';

/** These give way even to an incoming default, which is stored as an absent field. */
const ONBOARDING_FIELDS: string[] = [
  'currency',
  'roundingMinutes',
  'defaultPayRules',
  'weekStartDay',
  'filingStatus',
] satisfies (keyof Settings)[];

/** The incoming settings win, whatever their clocks. `local` only fills their gaps. */
export function mergePairedSettings(
  local: Envelope,
  incoming: Envelope,
): { merged: Envelope; replacedNames: string[] } {
  const isKept = (name: string) =>
    !Object.hasOwn(incoming.fields, name) && !ONBOARDING_FIELDS.includes(name);
  const fields = Object.fromEntries(
    Object.entries(local.fields).filter(([name]) => isKept(name)),
  );
  return {
    merged: mergeEnvelopes(incoming, { ...local, fields }),
    replacedNames: Object.keys(local.fields).filter(
      name =>
        !isKept(name) &&
        name !== 'currency' &&
        !isSameValue(local.fields[name], incoming.fields[name]),
    ),
  };
}
