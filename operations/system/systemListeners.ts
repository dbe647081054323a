import { DEVICE_SETTINGS } from '../deviceSettings';
import { PERMISSIONS } from '../permissions';
import { syncAndApplyVoiceActions } from './applyVoiceActions';
import { publishSnapshot, publishTrip } from './publishStatus';
import { updateGeofences } from './updateGeofences';
import type { Listener } from '../listeners';

/** The names under which `database.changes` reports an event of the system. */
export const VOICE_QUEUE = 'voiceQueue';
export const FRAME_DUE = 'frameDue';

// `deviceState` holds the pause, and changes with every write of a record.
const STATE_TABLES = ['deviceState', 'projects', 'activeTimer', PERMISSIONS];

export const SYSTEM_LISTENERS: Listener[] = [
  { tableNames: [VOICE_QUEUE, 'deviceState'], run: syncAndApplyVoiceActions },
  {
    tableNames: [
      ...STATE_TABLES,
      'payLines',
      'settings',
      'workDays',
      'handledVoiceActions',
      FRAME_DUE,
    ],
    run: publishSnapshot,
  },
  { tableNames: ['recordingTrips', PERMISSIONS], run: publishTrip },
  { tableNames: [...STATE_TABLES, DEVICE_SETTINGS], run: updateGeofences },
];
