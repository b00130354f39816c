import type { Services } from '../services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
