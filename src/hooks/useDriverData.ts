import type { DriverData } from '../uploads/driverData';
import { createRequiredContext } from './createRequiredContext';

export const [DriverDataProvider, useDriverData] = createRequiredContext<DriverData>('DriverData');
