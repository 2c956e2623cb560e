import { isUnpublished } from '@timesheet/core/shifts/edits';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button, ButtonSizeContext, IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { useBoardText } from '../text';
import type { BoardActions } from '../use-board-actions';
import type { GridEditing } from './use-grid-editing';

/** What can be done with the selection or the clipboard, for those who do not know the keys. */
export function SelectionBar({
  editing,
  actions,
}: {
  editing: GridEditing;
  actions: BoardActions;
}): ReactNode {
  const t = useBoardText();
  const styles = useStyles();
  const { selection, targets, copiedCount } = editing;
  if (selection.size === 0 && copiedCount === 0) return null;
  return (
    <Row style={styles.bar}>
      <Text weight="500" aria-live="polite">
        {selection.size > 0
          ? t('selected', { count: selection.size })
          : t('copied', { count: copiedCount })}
      </Text>
      <ButtonSizeContext value="small">
        {selection.size > 0 ? (
          <>
            <Button label={t('copy')} onPress={() => editing.copy('copy')} />
            <Button label={t('cut')} onPress={() => editing.copy('move')} />
            <Button
              label={t('moveOrCopy')}
              onPress={() => actions.open({ kind: 'move', shifts: targets })}
            />
            {targets.some(isUnpublished) && (
              <Button label={t('discard')} onPress={() => actions.discard(targets)} />
            )}
            <Button
              label={t('delete')}
              variant="dangerOutline"
              onPress={() => actions.remove(targets)}
            />
          </>
        ) : (
          <Button label={t('paste')} onPress={editing.paste} />
        )}
        <IconButton icon={X} label={t('done')} variant="ghost" onPress={editing.clear} />
      </ButtonSizeContext>
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, radius, shadow }) => ({
  bar: {
    ...shadow.popover,
    position: 'absolute',
    bottom: 128,
    alignSelf: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.raised,
  },
}));
