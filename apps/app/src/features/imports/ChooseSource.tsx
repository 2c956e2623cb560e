import { importRoutes } from '@timesheet/core/api/imports';
import { MAX_IMPORT_MB, MAX_IMPORT_ROWS, type ImportKind } from '@timesheet/core/imports/fields';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Input } from '../../ui/Input';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { DropZone } from './DropZone';
import { useImportText } from './text';
import type { ImportFlow } from './use-import';

const PASTE_AREA_HEIGHT = 180;

export function ChooseSource({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactNode {
  const t = useImportText();
  const format = useFormat();
  const language = useLanguage();
  const template = useDownload({ onError: toastError });
  const { pasted, setPasted } = flow;

  const choices = (
    <Stack gap="md" align="center">
      <Row wrap justify="center">
        <Button variant="primary" icon={Upload} label={t('chooseFile')} onPress={flow.pickFile} />
        <Button
          icon={Download}
          label={t('template')}
          loading={template.isPending}
          onPress={() => template.download(importRoutes.template, { query: { kind, language } })}
        />
      </Row>
      <Text variant="caption" tone="secondary" align="center">
        {t('formats', { rows: format.number(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_MB })}
      </Text>
    </Stack>
  );

  return (
    <>
      <DropZone onDrop={flow.openFile}>
        <EmptyState
          icon={FileSpreadsheet}
          title={t(`bring.${kind}`)}
          message={t(`needs.${kind}`)}
          action={choices}
        />
      </DropZone>
      <Card title={t('paste')}>
        <Input
          label={t('pasteLabel')}
          placeholder={t('pasteHint')}
          multiline
          style={{ minHeight: PASTE_AREA_HEIGHT }}
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
        />
        {pasted.trim() !== '' && (
          <Row justify="end">
            <Button label={t('usePasted')} onPress={() => flow.openPasted(t('pasted'))} />
          </Row>
        )}
      </Card>
    </>
  );
}
