import { defineText } from '../../i18n/define-text';

export const useSkillsText = defineText('skills', {
  en: {
    skills: 'Skills',
    required: 'Required skills',
    add: 'Add a skill',
    name: 'Skill',
    nameHint: 'A licence, a certificate or a know-how.',
    expiresOn: 'Valid until',
    expiresHint: 'Leave empty if it does not expire.',
    until: 'Until {{date}}',
    expired: 'Expired',
    soon: 'Expires soon',
    none: 'None yet',
    noneRequired: 'None: anyone can be planned on this mission.',
    remove: 'Remove {{name}}',
  },
  fr: {
    skills: 'Compétences',
    required: 'Compétences requises',
    add: 'Ajouter',
    name: 'Compétence',
    nameHint: 'Un permis, une habilitation ou un savoir-faire.',
    expiresOn: 'Valable jusqu’au',
    expiresHint: 'Laissez vide si elle n’expire pas.',
    until: 'Jusqu’au {{date}}',
    expired: 'Expirée',
    soon: 'Expire bientôt',
    none: 'Aucune pour l’instant',
    noneRequired: 'Aucune : tout le monde peut être planifié sur cette mission.',
    remove: 'Retirer {{name}}',
  },
});
