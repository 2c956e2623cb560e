import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { useLanguage } from '../../i18n/language';
import { Menu } from '../../ui/Menu';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { PayrollFileDialog } from './PayrollFileDialog';
import { useExportText } from './text';

const CSV_LAYOUTS = ['entries', 'detail', 'summary'] as const;

export function ExportMenu({ period }: { period: PayPeriod }): ReactNode {
  const t = useExportText();
  const language = useLanguage();
  const { isPhone } = useTheme();
  const { download, isPending } = useDownload({ onError: toastError });
  const [isChoosing, setChoosing] = useState(false);
  const { locked } = period;
  const params = { id: period.id };

  return (
    <>
      <Menu
        label={t('export')}
        icon={Download}
        iconOnly={isPhone && !locked}
        variant={locked ? 'primary' : 'secondary'}
        loading={isPending}
        items={[
          ...CSV_LAYOUTS.map((layout) => ({
            label: t(layout),
            hint: t(locked ? `${layout}Hint` : 'draft'),
            onPress: (): void =>
              download(payExportRoutes.csv, { params, query: { layout, language } }),
          })),
          {
            label: t('workbook'),
            hint: t(locked ? 'summaryHint' : 'draft'),
            onPress: () => download(payExportRoutes.workbook, { params }),
          },
          {
            label: t('software'),
            hint: locked ? 'Silae, DATEV, ADP, Gusto' : t('lockFirst'),
            disabled: !locked,
            onPress: () => setChoosing(true),
          },
        ]}
      />
      {isChoosing && <PayrollFileDialog period={period} onClose={() => setChoosing(false)} />}
    </>
  );
}
