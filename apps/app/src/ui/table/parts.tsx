import type { ReactNode } from 'react';
import { Row } from '../Layout';
import { capitalised, Text, TextOrView } from '../Text';
import { Checkbox } from '../Toggles';
import type { Group, ItemLine, Selection } from './lines';

export function GroupTitle({ title, detail }: Group): ReactNode {
  return (
    <Row wrap align="baseline">
      <Text variant="label" weight="600">
        {capitalised(title)}
      </Text>
      <TextOrView variant="caption" tone="muted" tabular>
        {detail}
      </TextOrView>
    </Row>
  );
}

export function RowCheckbox<Item>({
  selection,
  line,
}: {
  selection: Selection<Item>;
  line: ItemLine<Item>;
}): ReactNode {
  const toggle = (): void => {
    const keys = new Set(selection.keys);
    if (!keys.delete(line.key)) keys.add(line.key);
    selection.onChange(keys);
  };
  return (
    <Checkbox
      hideLabel
      label={selection.labelOf(line.item)}
      checked={selection.keys.has(line.key)}
      onChange={toggle}
    />
  );
}
