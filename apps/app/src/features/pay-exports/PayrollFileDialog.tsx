import { ApiError } from '@timesheet/core/api/error';
import {
  payExportRoutes,
  PRESET_NAMES,
  type Identifier,
  type PresetName,
  type PresetSettings,
} from '@timesheet/core/api/pay-exports';
import type { PayPeriod } from '@timesheet/core/api/pay-periods';
import { categoriesIn, inPayOrder } from '@timesheet/core/labour/categories';
import type { RuleSetName } from '@timesheet/core/labour/rule-set-names';
import { categoryLabel } from '@timesheet/core/labour/words';
import { PRESETS } from '@timesheet/core/payroll/presets';
import { IDENTIFIER_LABELS } from '@timesheet/core/payroll/words';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';
import { usePlatform } from '../../platform/platform';
import { useSession } from '../../session/session';
import { Section } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Field, FieldRow } from '../../ui/form/Field';
import { Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { WORDED } from '../../ui/form/use-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { QueryState } from '../../ui/QueryState';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../ui/use-unsaved-changes';
import { fieldOf, GapList, type Gaps } from './GapList';
import { useExportText } from './text';

const USUAL_PRESETS: Partial<Record<RuleSetName, PresetName>> = {
  germany: 'datev-lodas',
  'us-federal': 'adp-workforce-now',
  'us-california': 'adp-workforce-now',
};

interface DialogProps {
  period: PayPeriod;
  onClose: () => void;
}

interface PresetFormProps extends DialogProps {
  preset: PresetName;
  saved: PresetSettings;
  onDirtyChange: (isDirty: boolean) => void;
}

function gapsIn(error: unknown): Gaps | null {
  return error instanceof ApiError && error.problem === 'export_incomplete'
    ? (error.details as unknown as Gaps)
    : null;
}

function PresetForm({ period, preset, saved, onClose, onDirtyChange }: PresetFormProps): ReactNode {
  const t = useExportText();
  const language = useLanguage();
  const { files } = usePlatform();
  const save = useApiMutation(payExportRoutes.saveSettings);
  const write = useApiMutation(payExportRoutes.payrollFile);
  const gaps = gapsIn(write.error);

  const { columns, payCode } = PRESETS[preset];
  const identifiers = Object.keys(PRESETS[preset].identifiers) as Identifier[];
  // Adjustments can cancel out in the totals and still need a code.
  const named = gaps?.gaps.flatMap((gap) => (gap.kind === 'code' ? gap.category : [])) ?? [];
  const used = inPayOrder([...categoriesIn(period.totals?.minutes ?? {}), ...named]).filter(
    (category) => !columns.includes(category),
  );
  const form = useSchemaForm(payExportRoutes.saveSettings.body, saved);
  const isDirty = Object.keys(useFormState({ control: form.control }).dirtyFields).length > 0;
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  async function download(body: PresetSettings): Promise<void> {
    await save.mutateAsync({ params: { preset }, body });
    form.reset(form.getValues());
    try {
      await files.save(await write.mutateAsync({ params: { id: period.id, preset } }));
      onClose();
    } catch (error) {
      const refusal = gapsIn(error);
      if (!refusal) throw error;
      for (const gap of refusal.gaps) {
        const field = fieldOf(gap);
        if (field)
          form.setError(field, {
            type: WORDED,
            message: t(form.getValues(field) ? 'notAccepted' : 'needed'),
          });
      }
    }
  }

  const code = { control: form.control, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <Form form={form} onSubmit={download} submitLabel={t('download')}>
      {identifiers.map((identifier) => (
        <TextField
          key={identifier}
          {...code}
          name={`identifiers.${identifier}`}
          label={IDENTIFIER_LABELS[identifier][language]}
        />
      ))}
      {!payCode && <Text tone="secondary">{t('gustoHint')}</Text>}
      {payCode && used.length > 0 && (
        <Section title={t('codes')} subtitle={t('codesHint')}>
          <FieldRow>
            {used.map((category) => (
              <TextField
                key={category}
                {...code}
                name={`codes.${category}`}
                label={categoryLabel(category, language)}
              />
            ))}
          </FieldRow>
        </Section>
      )}
      {gaps && <GapList {...gaps} />}
    </Form>
  );
}

export function PayrollFileDialog({ period, onClose }: DialogProps): ReactNode {
  const t = useExportText();
  const [preset, setPreset] = useState(USUAL_PRESETS[useSession().company.rules] ?? 'silae');
  const settings = useApiQuery(
    payExportRoutes.settings,
    { params: { preset } },
    { persist: false },
  );
  const [isDirty, setDirty] = useState(false);
  const confirmDiscard = useConfirmDiscard(isDirty);
  useUnsavedChangesGuard(isDirty);

  async function requestClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  async function changePreset(nextPreset: PresetName | null): Promise<void> {
    if (nextPreset && nextPreset !== preset && (await confirmDiscard())) setPreset(nextPreset);
  }

  return (
    <Dialog size="large" title={t('softwareTitle')} onClose={() => void requestClose()}>
      <Field label={t('program')}>
        <Select
          look="field"
          label={t('program')}
          options={PRESET_NAMES.map((value) => ({ value, label: PRESETS[value].label }))}
          value={preset}
          onChange={(value) => void changePreset(value)}
        />
      </Field>
      <QueryState query={settings}>
        {(saved) => (
          <PresetForm
            key={preset}
            period={period}
            preset={preset}
            saved={saved}
            onDirtyChange={setDirty}
            onClose={onClose}
          />
        )}
      </QueryState>
    </Dialog>
  );
}
