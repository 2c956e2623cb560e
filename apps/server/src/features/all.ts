import type { Feature } from '../http/feature';
import { clients } from './clients/routes';
import { entries } from './entries/routes';
import { rates } from './rates/routes';
import { segments } from './segments/routes';
import { sites } from './sites/routes';
import { system } from './system/routes';

// prettier-ignore
export const FEATURES: Feature[] = [
  clients,
  entries,
  rates,
  segments,
  sites,
  system,
];
