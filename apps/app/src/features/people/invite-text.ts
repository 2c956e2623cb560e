import { defineText } from '../../i18n/define-text';

export const useInviteText = defineText('invites', {
  en: {
    title: 'Invite for {{name}}',
    handOver:
      'Let them scan this code with their phone, or print it for them. It works once, until {{date}}.',
    mailOff: 'Mail is off on this server, so nothing was sent.',
    mailHeld: 'Nothing was sent: confirm your own e-mail address to send more invites today.',
    qr: 'QR code of the invite',
    code: 'Invite code',
    link: 'Link',
    print: 'Download to print',
    printPart: 'Download {{first}} to {{last}}',
    done: 'Done',
    sent: 'Invite sent to {{email}}.',
    showCode: 'Show code',
    invite: 'Invite',
    again: 'New invite',
    againMessage:
      'For a forgotten password. Once {{name}} uses the new code, the old password stops working and their devices are signed out.',
    all: 'Invite all ({{count}})',
    allAgain: 'Invite again ({{count}})',
    allTitle_one: 'Invite {{count}} person?',
    allTitle_other: 'Invite {{count}} people?',
    allMessage:
      'Those who can be reached by e-mail get a link. For the others you get sheets to print.',
    allAgainMessage:
      'They were invited and have not joined. Their earlier codes will stop working.',
    sentAll_one: '{{count}} invite sent.',
    sentAll_other: '{{count}} invites sent.',
    pile_one: '{{count}} invite to hand over',
    pile_other: '{{count}} invites to hand over',
    pileMessage:
      'Each person gets a page with a QR code. Download them now: the codes are not shown again.',
  },
  fr: {
    title: 'Invitation pour {{name}}',
    handOver:
      'Faites-lui scanner ce code avec son téléphone, ou imprimez-le. Il est valable une fois, jusqu’au {{date}}.',
    mailOff: 'L’envoi d’e-mails est désactivé sur ce serveur : rien n’a été envoyé.',
    mailHeld:
      'Rien n’a été envoyé : confirmez votre propre adresse pour envoyer d’autres invitations aujourd’hui.',
    qr: 'Code QR de l’invitation',
    code: 'Code d’invitation',
    link: 'Lien',
    print: 'Télécharger pour imprimer',
    printPart: 'Télécharger de {{first}} à {{last}}',
    done: 'Terminé',
    sent: 'Invitation envoyée à {{email}}.',
    showCode: 'Voir le code',
    invite: 'Inviter',
    again: 'Nouvelle invitation',
    againMessage:
      'En cas de mot de passe oublié. Dès que {{name}} utilise le nouveau code, l’ancien mot de passe cesse de fonctionner et ses appareils sont déconnectés.',
    all: 'Tout inviter ({{count}})',
    allAgain: 'Relancer ({{count}})',
    allTitle_one: 'Inviter {{count}} personne ?',
    allTitle_other: 'Inviter {{count}} personnes ?',
    allMessage:
      'Les personnes joignables par e-mail reçoivent un lien. Pour les autres, vous obtenez des feuilles à imprimer.',
    allAgainMessage:
      'Ces personnes n’ont pas encore utilisé leur invitation. Leurs anciens codes cesseront de fonctionner.',
    sentAll_one: '{{count}} invitation envoyée.',
    sentAll_other: '{{count}} invitations envoyées.',
    pile_one: '{{count}} invitation à remettre',
    pile_other: '{{count}} invitations à remettre',
    pileMessage:
      'Chaque personne a sa page, avec un code QR. Téléchargez-les maintenant : les codes ne seront plus affichés.',
  },
});
