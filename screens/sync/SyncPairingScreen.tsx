import { useState } from 'react';
import PairingForm from './PairingForm';
import PairingProgress from './PairingProgress';

export default function SyncPairingScreen() {
  const [isPaired, setIsPaired] = useState(false);

  return isPaired ? (
    <PairingProgress />
  ) : (
    <PairingForm onPaired={() => setIsPaired(true)} />
  );
}
