import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/AppContext';
import { WifiTransfer } from '../../services/wifi/WifiTransfer';

/** Runs a transfer for as long as the calling screen is mounted. */
export function useWifiTransfer(): WifiTransfer {
  const services = useServices();
  const [transfer] = useState(() => new WifiTransfer(services));
  useEffect(() => {
    transfer.openTransfer();
    return () => void transfer.closeTransfer();
  }, [transfer]);
  return transfer;
}
