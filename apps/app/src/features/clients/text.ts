import { defineText } from '../../i18n/define-text';

export const useClientsText = defineText('clients', {
  en: {
    title: 'Clients',
    client: 'Client',
    all: 'All clients',
    add: 'Add a client',
    edit: 'Edit',
    editTitle: 'Edit the client',
    empty: 'No clients yet',
    emptyMessage: 'Add the companies that your staff work for, to rebill the hours at their sites.',
    name: 'Name',
    active: 'Active',
    activeHint: 'The users of a deactivated client cannot sign in. Its past hours are kept.',
    inactive: 'Deactivated',
    billRate: 'Bill rate',
    billRateHint: 'What you charge this client for an hour.',
    rateMissing: 'With no bill rate, hours at this client’s sites cannot be rebilled.',
    noRate: 'No rate',
    sites: 'Sites',
    siteCount_one: '{{count}} site',
    siteCount_other: '{{count}} sites',
    noSites: 'None yet. Choose this client when you add or edit a site.',
    users: 'Client users',
    inviteUser: 'Invite a user',
    noUsers:
      'Invite someone from this client to see the schedule at its sites and validate the hours.',
  },
  fr: {
    title: 'Clients',
    client: 'Client',
    all: 'Tous les clients',
    add: 'Ajouter un client',
    edit: 'Modifier',
    editTitle: 'Modifier le client',
    empty: 'Aucun client pour le moment',
    emptyMessage:
      'Ajoutez les entreprises pour lesquelles vous travaillez, afin de refacturer les heures faites sur leurs sites.',
    name: 'Nom',
    active: 'Actif',
    activeHint:
      'Les utilisateurs d’un client désactivé ne peuvent plus se connecter. Ses heures passées sont conservées.',
    inactive: 'Désactivé',
    billRate: 'Taux de facturation',
    billRateHint: 'Ce que vous facturez à ce client pour une heure.',
    rateMissing:
      'Sans taux de facturation, les heures faites chez ce client ne peuvent pas être refacturées.',
    noRate: 'Sans taux',
    sites: 'Sites',
    siteCount_one: '{{count}} site',
    siteCount_other: '{{count}} sites',
    noSites: 'Aucun pour le moment. Choisissez ce client en ajoutant ou en modifiant un site.',
    users: 'Utilisateurs clients',
    inviteUser: 'Inviter',
    noUsers:
      'Invitez une personne de ce client à consulter le planning de ses sites et à valider les heures.',
  },
});
