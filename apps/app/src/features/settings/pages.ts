import type { Language } from '@timesheet/core/languages';
import Building from 'lucide-react-native/icons/building';
import Database from 'lucide-react-native/icons/database';
import Tablet from 'lucide-react-native/icons/tablet';
import Scale from 'lucide-react-native/icons/scale';
import Tags from 'lucide-react-native/icons/tags';
import type { ScreenName } from '../../navigation/screens';
import type { IconType } from '../../ui/Icon';

interface SettingsPage {
  screen: ScreenName;
  icon: IconType;
  hint: Record<Language, string>;
}

/** The screens that Settings leads to. */
export const SETTINGS_PAGES: SettingsPage[] = [
  {
    screen: 'rules',
    icon: Scale,
    hint: {
      en: 'Overtime, nights, public holidays, breaks and rest',
      fr: 'Heures supplémentaires, nuit, jours fériés, pauses et repos',
    },
  },
  {
    screen: 'clients',
    icon: Building,
    hint: {
      en: 'Rebill hours to the companies that you work for',
      fr: 'Refacturer les heures aux entreprises pour qui vous travaillez',
    },
  },
  {
    screen: 'segments',
    icon: Tags,
    hint: {
      en: 'How labour cost is split in reports',
      fr: 'La ventilation du coût du travail dans les rapports',
    },
  },
  {
    screen: 'kiosks',
    icon: Tablet,
    hint: {
      en: 'Shared tablets where staff punch with a PIN',
      fr: 'Des tablettes partagées où l’on pointe avec un code',
    },
  },
  {
    screen: 'companyData',
    icon: Database,
    hint: {
      en: 'Import, download everything, or close the company',
      fr: 'Importer, tout télécharger ou fermer l’entreprise',
    },
  },
];
