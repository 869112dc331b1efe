import { createContext, type ReactNode } from 'react';
import type { Device } from '../services/device.ts';
import { useRequiredContext } from './required-context.ts';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider(props: { device: Device; children: ReactNode }): ReactNode {
  return <DeviceContext value={props.device}>{props.children}</DeviceContext>;
}

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceProvider');
}
