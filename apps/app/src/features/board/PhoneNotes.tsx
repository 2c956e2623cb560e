import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';
import { useAbsenceName } from '../absences/text';
import { Attention } from './Attention';
import { useShownBudget } from './budget-text';
import type { BoardBodyProps } from './props';
import { useBoardText } from './text';

const MAX_ABSENCE_CHIPS = 5;

/** Warnings, requests, and who is away on the dates shown. */
export function PhoneNotes({ model, actions }: Required<BoardBodyProps>): ReactNode {
  const t = useBoardText();
  const go = useGo();
  const getAbsenceName = useAbsenceName();
  const budget = useShownBudget(model);
  const { gutter, space } = useTheme();
  const { from, to } = model.view.shown;
  const absenceChips = model.rows.flatMap(({ person, absences }) =>
    absences
      .filter((absence) => absence.from <= to && absence.to >= from)
      .map((absence) => ({
        id: absence.id,
        label: `${person?.name} · ${getAbsenceName(absence)}`,
      })),
  );
  const hiddenCount = absenceChips.length - MAX_ABSENCE_CHIPS;
  return (
    <View style={{ flex: 1 }}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ alignItems: 'center', gap: space.sm, paddingHorizontal: gutter }}
      >
        <Attention model={model} actions={actions} />
        {budget && (
          <Chip icon={Wallet} tone={budget.isOver ? 'warning' : 'neutral'} label={budget.words} />
        )}
        {absenceChips.slice(0, MAX_ABSENCE_CHIPS).map(({ id, label }) => (
          <Chip key={id} icon={TreePalm} label={label} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('moreAbsences', { count: hiddenCount })}
            onPress={() => go('absences', { tab: 'coming' })}
          />
        )}
      </ScrollView>
    </View>
  );
}
