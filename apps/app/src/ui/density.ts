import type { TextStyle } from 'react-native';

type Face = Required<Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontWeight' | 'letterSpacing'>>;

function face(size: number, line: number, weight: Face['fontWeight'], tracking = 0): Face {
  return { fontSize: size, lineHeight: line, fontWeight: weight, letterSpacing: tracking };
}

const desktop = {
  type: {
    micro: face(11, 14, '500'),
    caption: face(12, 16, '400'),
    label: face(12, 16, '500'),
    body: face(13, 18, '400'),
    strong: face(13, 18, '600'),
    heading: face(14, 20, '600', -0.1),
    action: face(16, 22, '600', -0.2),
    title: face(18, 24, '600', -0.3),
    figure: face(26, 32, '600', -0.7),
    timer: face(56, 62, '700', -2),
  },
  radius: { bar: 3, shift: 6, chip: 6, control: 8, card: 12, pill: 999 },
  size: {
    icon: 16,
    smallIcon: 13,
    chip: 22,
    small: 28,
    control: 32,
    field: 36,
    large: 40,
    row: 36,
  },
  /** The margin around a page. */
  gutter: 20,
};

export type Density = typeof desktop;

const phone: Density = {
  type: {
    micro: face(12, 16, '600'),
    caption: face(15, 20, '400'),
    label: face(15, 20, '500'),
    body: face(17, 22, '400', -0.2),
    strong: face(17, 22, '600', -0.2),
    heading: face(19, 24, '600', -0.3),
    action: face(22, 28, '700', -0.4),
    title: face(28, 34, '700', -0.7),
    figure: face(40, 46, '700', -1.3),
    timer: face(72, 78, '700', -2.6),
  },
  radius: { bar: 3, shift: 14, chip: 15, control: 14, card: 20, pill: 999 },
  size: {
    icon: 24,
    smallIcon: 16,
    chip: 30,
    small: 48,
    control: 48,
    field: 52,
    large: 56,
    row: 60,
  },
  gutter: 16,
};

export const DENSITIES = { desktop, phone };
