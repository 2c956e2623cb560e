import type { ShiftValues } from '@timesheet/core/api/plan';
import { slideShift } from '@timesheet/core/shifts/placing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Layout';
import { Popover } from '../../../ui/Popover';
import { Text } from '../../../ui/Text';
import { ThemeContext, THEMES, useTheme } from '../../../ui/theme';
import { useConcernText } from '../../schedule/concern-text';
import { useBoardText } from '../text';
import type { Tile } from '../tiles';
import type { BoardActions } from '../use-board-actions';

interface ConcernPopoverProps {
  tile: Tile;
  anchor: LayoutRectangle;
  actions: BoardActions;
  onClose: () => void;
}

/** The same shift, late enough to leave the rest that is due. */
function afterFullRest({ shift, concerns }: Tile): ShiftValues | undefined {
  for (const concern of concerns) {
    if (concern.kind !== 'working_time' || concern.warning.code !== 'daily_rest') continue;
    return slideShift(shift, concern.warning.limitMin - concern.warning.actualMin);
  }
  return undefined;
}

export function ConcernPopover({ tile, anchor, actions, onClose }: ConcernPopoverProps): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const words = tile.concerns.map(useConcernText());
  const inverse = THEMES[useTheme().scheme === 'light' ? 'dark' : 'light'].desktop;
  const rested = afterFullRest(tile);
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Popover
      title={t('warnings', { count: words.length })}
      anchor={anchor}
      minWidth={330}
      onClose={onClose}
    >
      <ThemeContext value={inverse}>
        <ScrollView style={{ backgroundColor: inverse.color.surface.base }}>
          <Stack padding="md">
            {words.map(({ label, sentence }) => (
              <Stack key={sentence} gap="xs">
                <Row>
                  <Icon icon={TriangleAlert} tone="warning" />
                  <Text weight="600">{label}</Text>
                </Row>
                <Text variant="caption" tone="secondary">
                  {sentence}
                </Text>
              </Stack>
            ))}
            <Row wrap>
              {rested && (
                <Button
                  size="small"
                  variant="inverse"
                  label={t('startAt', { time: format.time(rested.start, tile.site.timeZone) })}
                  onPress={closing(() =>
                    actions.place([{ shift: tile.shift, values: rested }], 'move'),
                  )}
                />
              )}
              <Button
                size="small"
                label={t('reassign')}
                onPress={closing(() => actions.open({ kind: 'candidates', tile }))}
              />
              <Button
                size="small"
                label={t('edit')}
                onPress={closing(() => actions.open({ kind: 'edit', tile }))}
              />
            </Row>
          </Stack>
        </ScrollView>
      </ThemeContext>
    </Popover>
  );
}
