import * as v from 'valibot';
import { ROLES } from '../roles';
import { CompanyChanges } from './company';

const SettingChange = v.object({
  type: v.literal('company.changed'),
  setting: v.keyof(CompanyChanges),
  value: v.union([v.string(), v.number(), v.boolean()]),
});
export type SettingChange = v.InferOutput<typeof SettingChange>;

/** History is never rewritten, so none of these holds a name or an address. */
export const AccountChange = v.variant('type', [
  v.object({ type: v.literal('person.added'), role: v.picklist(ROLES) }),
  v.object({
    type: v.literal('person.role_changed'),
    from: v.picklist(ROLES),
    to: v.picklist(ROLES),
  }),
  v.object({
    type: v.picklist([
      'person.sites_changed',
      'person.email_changed',
      'person.deactivated',
      'person.reactivated',
      'person.invited',
      'person.anonymised',
      'company.exported',
      'account.joined',
      'account.password_changed',
      'account.password_reset',
      'account.signed_out_everywhere',
      'account.two_step_on',
      'account.two_step_off',
      'account.recovery_code_used',
      'account.recovery_codes_renewed',
    ]),
  }),
  SettingChange,
]);
export type AccountChange = v.InferOutput<typeof AccountChange>;
