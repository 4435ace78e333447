import { useEffect, useState } from 'react';

import type { BluetoothPeripheral, BluetoothScanPairing } from '@/midi/MidiOutput';

const SCAN_DURATION_MS = 10_000;

interface BluetoothScan {
  readonly isScanning: boolean;
  /** In the order found. */
  readonly peripherals: readonly BluetoothPeripheral[];
}

/** Scans from mount for 10 s, counted from when permission is granted. */
export function useBluetoothScan(
  pairing: BluetoothScanPairing,
  onError: (error: unknown) => void
): BluetoothScan {
  const [isScanning, setScanning] = useState(true);
  const [peripherals, setPeripherals] = useState<readonly BluetoothPeripheral[]>([]);

  useEffect(() => {
    let isMounted = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function addPeripheral(peripheral: BluetoothPeripheral): void {
      setPeripherals((found) =>
        found.some(({ address }) => address === peripheral.address) ? found : [...found, peripheral]
      );
    }
    function endScan(): void {
      pairing.stopScan();
      setScanning(false);
    }

    pairing.startScan(addPeripheral).then(
      () => {
        if (isMounted) timeoutId = setTimeout(endScan, SCAN_DURATION_MS);
      },
      (error: unknown) => {
        if (isMounted) onError(error);
      }
    );
    return () => {
      isMounted = false;
      clearTimeout(timeoutId);
      pairing.stopScan();
    };
  }, [pairing, onError]);

  return { isScanning, peripherals };
}
