import type { Feature } from '../http/feature';
import { absences } from './absences/routes';
import { clients } from './clients/routes';
import { clock } from './clock/routes';
import { entries } from './entries/routes';
import { missions } from './missions/routes';
import { notices } from './notices/routes';
import { messages } from './messages/routes';
import { rates } from './rates/routes';
import { segments } from './segments/routes';
import { shifts } from './shifts/routes';
import { sites } from './sites/routes';
import { system } from './system/routes';

// prettier-ignore
export const FEATURES: Feature[] = [
  absences,
  clients,
  clock,
  entries,
  missions,
  notices,
  messages,
  rates,
  segments,
  shifts,
  sites,
  system,
];
