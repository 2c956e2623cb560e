/** The ways into imports and exports from other screens, kept apart so that they load little. */
import { exportRoutes } from '@timesheet/core/api/imports';
import { IMPORTERS, type ImportKind } from '@timesheet/core/imports/fields';
import { hasRole } from '@timesheet/core/roles';
import type { DateRange } from '@timesheet/core/time/dates';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { defineText } from '../../i18n/define-text';
import { useLanguage } from '../../i18n/language';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Menu, type MenuItem } from '../../ui/Menu';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';

export const useTransferText = defineText('transfer', {
  en: {
    both: 'Import or export',
    import: 'Import',
    export: 'Export',
    exportList: 'Export as CSV',
    people: 'Import people',
    sites: 'Import sites',
    clients: 'Import clients',
    shifts: 'Import shifts',
  },
  fr: {
    both: 'Importer ou exporter',
    import: 'Importer',
    export: 'Exporter',
    exportList: 'Exporter en CSV',
    people: 'Importer des personnes',
    sites: 'Importer des sites',
    clients: 'Importer des clients',
    shifts: 'Importer des créneaux',
  },
});

type List =
  | { kind: Exclude<ImportKind, 'shifts'> }
  | { kind: 'shifts'; shown: DateRange & { siteId?: string } };

/** A list's menu items. `toImport` is missing for a role that may only export. */
export function useTransfer(list: List): {
  toImport?: MenuItem;
  toExport: MenuItem;
  isPending: boolean;
} {
  const t = useTransferText();
  const go = useGo();
  const language = useLanguage();
  const { user } = useSession();
  const { download, isPending } = useDownload({ onError: toastError });
  const { kind } = list;
  return {
    isPending,
    toImport: hasRole(user, IMPORTERS[kind])
      ? { label: t(kind), icon: Upload, onPress: () => go('import', { kind }) }
      : undefined,
    toExport: {
      label: t('exportList'),
      icon: Download,
      onPress: () =>
        list.kind === 'shifts'
          ? download(exportRoutes.shifts, { query: { ...list.shown, language } })
          : download(exportRoutes[list.kind], { query: { language } }),
    },
  };
}

/** Import and Export, for a list's header. */
export function TransferButtons(list: List): ReactNode {
  const t = useTransferText();
  const { toImport, toExport, isPending } = useTransfer(list);
  if (useTheme().isPhone)
    return <Menu label={t('both')} iconOnly loading={isPending} items={[toImport, toExport]} />;
  return (
    <>
      {toImport && <Button {...toImport} label={t('import')} />}
      <Button {...toExport} label={t('export')} loading={isPending} />
    </>
  );
}

/** For a row that stands beside others with the same button. */
export function ImportButton({ kind }: { kind: ImportKind }): ReactNode {
  const t = useTransferText();
  const go = useGo();
  return (
    <Button
      icon={Upload}
      iconOnly={useTheme().isPhone}
      label={t('import')}
      aria-label={t(kind)}
      onPress={() => go('import', { kind })}
    />
  );
}
