import { payExportRoutes } from '@timesheet/core/api/pay-exports';
import { implement, type Feature } from '../../http/feature';
import { exportCsv } from './export-csv';
import { exportPayrollFile } from './export-payroll-file';
import { exportWorkbook } from './export-workbook';
import { getPresetSettings, savePresetSettings, setPayrollNumber } from './settings';

export const payExports: Feature = {
  handlers: [
    implement(payExportRoutes.csv, (ctx, { params, query }) => exportCsv(ctx, params.id, query)),
    implement(payExportRoutes.workbook, (ctx, { params }) => exportWorkbook(ctx, params.id)),
    implement(payExportRoutes.payrollFile, (ctx, { params }) =>
      exportPayrollFile(ctx, params.id, params.preset),
    ),
    implement(payExportRoutes.settings, (ctx, { params }) => getPresetSettings(ctx, params.preset)),
    implement(payExportRoutes.saveSettings, (ctx, { params, body }) =>
      savePresetSettings(ctx, params.preset, body),
    ),
    implement(payExportRoutes.setPayrollNumber, async (ctx, { params, body }) => {
      await setPayrollNumber(ctx, params.id, body.payrollNumber);
      return body;
    }),
  ],
};
