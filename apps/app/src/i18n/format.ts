import { createContext, use } from 'react';
import { createFormat, type Format } from '@timesheet/core/format';

export const FormatContext = createContext<Format>(
  createFormat('en', { currency: 'EUR', timeZone: 'UTC' }, 'UTC'),
);

/** Figures and dates in the user's language and the company's currency. */
export function useFormat(): Format {
  return use(FormatContext);
}
