import { unique } from '@timesheet/core/lists';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '../../../navigation/hooks';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row, Spacer } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { BoardBodyProps } from '../props';
import { useBoardText } from '../text';

const LEGEND_STATES = ['published', 'draft'] as const;

/** Opens the person who lacks an hourly cost, or the list of people when several do. */
function MissingRateLink({ model: { drawn, totals } }: BoardBodyProps): ReactNode {
  const t = useBoardText();
  const go = useGo();
  const styles = useStyles();

  function openPeople(): void {
    const userIds = unique(
      drawn.flatMap(({ person, cost }) => (person && cost === null ? person.id : [])),
    );
    if (userIds.length === 1) go('person', { id: userIds[0] });
    else go('people');
  }

  return (
    <Touchable onPress={openPeople} style={styles.link}>
      <Chip tone="warning" icon={TriangleAlert} label={t('noRate', { count: totals.unpriced })} />
    </Touchable>
  );
}

/** The strip under a planner's grid: the legend, missing rates and the list of shortcuts. */
export function StatusBar({ model, actions }: Required<BoardBodyProps>): ReactNode {
  const t = useBoardText();
  const styles = useStyles();
  return (
    <Row gap="lg" style={styles.bar}>
      <Row gap="lg" role="group" aria-label={t('legend')}>
        {LEGEND_STATES.map((state) => (
          <Row key={state}>
            <View style={[styles.swatch, styles[state]]} />
            <Text variant="caption" tone="muted">
              {t(state)}
            </Text>
          </Row>
        ))}
      </Row>
      {model.totals.unpriced > 0 && <MissingRateLink model={model} />}
      <Spacer />
      <Button
        variant="ghost"
        size="small"
        icon={Keyboard}
        label={t('shortcuts')}
        onPress={() => actions.open({ kind: 'shortcuts' })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, radius, size, gutter }) => ({
  bar: {
    paddingLeft: gutter,
    paddingRight: space.md,
    paddingVertical: space.xxs,
    borderTopWidth: 1,
    borderColor: color.border.default,
  },
  swatch: { width: 18, height: 12, borderRadius: radius.bar },
  published: { backgroundColor: color.border.strong },
  draft: { borderWidth: 1, borderStyle: 'dashed', borderColor: color.text.muted },
  link: { minHeight: size.small, justifyContent: 'center', borderRadius: radius.chip },
}));
