import { DEFAULT_RADIUS_M } from '@timesheet/core/api/sites';
import type { Position } from '@timesheet/core/sites/distance';
import { parsePosition, printPosition } from '@timesheet/core/sites/parse-position';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useErrorText } from '../../i18n/error-text';
import { useSession } from '../../session/session';
import { Button, IconButton } from '../../ui/Button';
import { FieldRow } from '../../ui/form/Field';
import { NumberField, TextField } from '../../ui/form/TextField';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { Pin } from './map/pins';
import { SiteDraft, type SiteForm } from './site-form';
import { SiteMap } from './SiteMap';
import { useSitesText } from './text';
import { usePinPlacement } from './use-pin-placement';

interface PlaceFieldsProps {
  form: SiteForm;
  /** The pins that a street map frames while the site has none. */
  defaultFocus: Pin[];
}

/** Where a site is: its address, its pin on the map, and the circle that counts as on site. */
export function PlaceFields({ form, defaultFocus }: PlaceFieldsProps): ReactNode {
  const t = useSitesText();
  const errorText = useErrorText();
  const { geocodingEnabled, mapStyleUrl } = useSession().service;
  const placement = usePinPlacement(form);
  const { control } = form;
  const [name, typed, radius] = useWatch({ control, name: ['name', 'position', 'radiusM'] });

  const position = parsePosition(typed);
  const radiusM = radius && v.is(SiteDraft.entries.radiusM, radius) ? radius : DEFAULT_RADIUS_M;
  const pins = position ? [{ ...position, id: 'pin', name: name || t('newSite'), radiusM }] : [];
  // The view follows the pin, except when the pin was moved on the map itself.
  const [held, setHeld] = useState<{ at: string; focus: Pin[] }>();
  // The bundled map has no streets, so it would be blank at the zoom of `defaultFocus`.
  const framedPins = !position && mapStyleUrl ? defaultFocus : pins;
  const focus = held?.at === typed ? held.focus : framedPins;
  const placeByHand = (dropped: Position): void => {
    setHeld({ at: printPosition(dropped), focus });
    placement.placeByHand(dropped);
  };

  const status = placement.isBusy
    ? 'searching'
    : (placement.outcome ?? (position ? 'placed' : 'unplaced'));
  const needsCare =
    placement.error !== null || ['approximate', 'noMatch', 'noFix'].includes(status);
  const lookUp = geocodingEnabled && {
    onBlur: placement.followAddress,
    onSubmitEditing: placement.findAddress,
    suffix: (
      <IconButton icon={Search} label={t('find')} variant="ghost" onPress={placement.findAddress} />
    ),
  };
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('address')}
        autoComplete="off"
        {...lookUp}
      />
      <Stack gap="sm">
        <SiteMap pins={pins} focus={focus} onPlace={placeByHand} style={{ height: 250 }} />
        <Row wrap>
          <Text
            role="status"
            variant="caption"
            tone={needsCare ? 'warning' : 'muted'}
            style={{ flexGrow: 1, flexBasis: 260 }}
          >
            {placement.error ? errorText(placement.error) : t(status)}
          </Text>
          <Button icon={LocateFixed} label={t('useMyPosition')} onPress={placement.locateMe} />
        </Row>
      </Stack>
      <FieldRow stackOnPhone>
        <TextField
          control={control}
          name="position"
          label={t('coordinates')}
          hint={t('coordinatesHint')}
          autoComplete="off"
          autoCapitalize="none"
        />
        <NumberField
          control={control}
          name="radiusM"
          label={t('radius')}
          hint={t('radiusHint')}
          suffix="m"
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}
