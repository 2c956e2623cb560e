import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n/error-text';
import { Banner } from '../../ui/Banner';

/** Stays until the next punch succeeds: a toast could disappear before it is read. */
export function PunchError({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText();
  return error !== null && <Banner tone="danger" message={errorText(error)} />;
}
