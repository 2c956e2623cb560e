import { ADMINS, OFFICE, PAYROLL, PLANNERS, ROLES, STAFF } from '@timesheet/core/roles';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wallet from 'lucide-react-native/icons/wallet';
import Users from 'lucide-react-native/icons/users';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import MapPin from 'lucide-react-native/icons/map-pin';
import BookUser from 'lucide-react-native/icons/book-user';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useUnreadCount } from '../features/messages/use-unread';
import { useWaitingCount } from '../features/attendance/use-waiting-count';
import { useUnreadNotices } from '../features/notices/use-unread-notices';
import { HomeScreen } from '../features/home/HomeScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { deferred } from './deferred';
import { screen, type ScreenDefinition } from './screen';

/** Every screen, in the order of the menu. */
const registry = {
  // Main.
  home: screen({
    path: '',
    title: { en: 'Home', fr: 'Accueil' },
    roles: ROLES,
    menu: { group: 'main', icon: House, tabFor: ROLES },
    Content: HomeScreen,
  }),
  schedule: screen({
    path: 'schedule',
    title: { en: 'Schedule', fr: 'Planning' },
    roles: ROLES,
    menu: { group: 'main', icon: CalendarDays, tabFor: ['admin', 'manager', 'employee', 'client'] },
    Content: deferred('ScheduleScreen'),
  }),
  hours: screen({
    path: 'hours',
    title: { en: 'My hours', fr: 'Mes heures' },
    roles: STAFF,
    menu: {
      group: 'main',
      icon: Clock,
      tabFor: ['employee'],
      tabTitle: { en: 'Hours', fr: 'Heures' },
    },
    Content: deferred('HoursScreen'),
  }),
  attendance: screen({
    path: 'attendance',
    title: { en: 'Attendance', fr: 'Pointages' },
    roles: [...OFFICE, 'client'],
    menu: {
      group: 'main',
      icon: ClipboardCheck,
      tabFor: [...OFFICE, 'client'],
      useBadge: useWaitingCount,
    },
    Content: deferred('AttendanceScreen'),
  }),
  week: screen({
    path: 'week',
    title: { en: 'Week', fr: 'Semaine' },
    roles: [...OFFICE, 'client'],
    menu: {
      group: 'main',
      icon: CalendarCheck,
      tabFor: ['client'],
      when: ({ company }) => company.mode === 'agency',
    },
    Content: deferred('WeekScreen'),
  }),
  missions: screen({
    path: 'missions',
    title: { en: 'Missions', fr: 'Missions' },
    roles: OFFICE,
    menu: { group: 'main', icon: Briefcase, when: ({ user }) => user.role !== 'payroll' },
    Content: deferred('MissionsScreen'),
  }),
  mission: screen({
    path: 'missions/:id',
    title: { en: 'Mission', fr: 'Mission' },
    roles: STAFF,
    Content: deferred('MissionScreen'),
  }),
  sites: screen({
    path: 'sites',
    title: { en: 'Sites', fr: 'Sites' },
    roles: OFFICE,
    menu: { group: 'main', icon: MapPin, when: ({ user }) => user.role !== 'payroll' },
    Content: deferred('SitesScreen'),
  }),
  messages: screen({
    path: 'messages/:thread?',
    title: { en: 'Messages', fr: 'Messages' },
    roles: ROLES,
    menu: { group: 'main', icon: MessageSquare, tabFor: STAFF, useBadge: useUnreadCount },
    Content: deferred('MessagesScreen'),
  }),
  notices: screen({
    path: 'notifications',
    title: { en: 'Notifications', fr: 'Notifications' },
    roles: STAFF,
    menu: { group: 'main', icon: Bell, useBadge: useUnreadNotices },
    Content: deferred('NoticesScreen'),
  }),
  dashboard: screen({
    path: 'dashboard',
    title: { en: 'Dashboard', fr: 'Tableau de bord' },
    roles: OFFICE,
    menu: { group: 'main', icon: ChartNoAxesCombined },
    Content: deferred('DashboardScreen'),
  }),
  activity: screen({
    path: 'dashboard/activity',
    title: { en: 'Activity', fr: 'Activité' },
    roles: OFFICE,
    Content: deferred('ActivityScreen'),
  }),

  // Finance.
  payroll: screen({
    path: 'payroll/:id?',
    title: { en: 'Payroll', fr: 'Paie' },
    roles: PAYROLL,
    menu: { group: 'finance', icon: Wallet, tabFor: ['payroll'] },
    Content: deferred('PayrollScreen'),
  }),
  billing: screen({
    path: 'billing',
    title: { en: 'Billing', fr: 'Facturation' },
    roles: [...OFFICE, 'client'],
    menu: { group: 'finance', icon: ReceiptText, when: ({ hasClients }) => hasClients },
    Content: deferred('BillingScreen'),
  }),
  statementDraft: screen({
    path: 'billing/clients/:id',
    title: { en: 'Statement preview', fr: 'Aperçu du relevé' },
    roles: PAYROLL,
    Content: deferred('DraftScreen'),
  }),
  statement: screen({
    path: 'billing/statements/:id',
    title: { en: 'Statement', fr: 'Relevé' },
    roles: [...OFFICE, 'client'],
    Content: deferred('StatementScreen'),
  }),

  // Company.
  people: screen({
    path: 'people',
    title: { en: 'People', fr: 'Personnes' },
    roles: OFFICE,
    menu: { group: 'company', icon: Users },
    Content: deferred('PeopleScreen'),
  }),
  person: screen({
    path: 'people/:id',
    title: { en: 'People', fr: 'Personnes' },
    roles: OFFICE,
    Content: deferred('PersonScreen'),
  }),
  clients: screen({
    path: 'clients',
    title: { en: 'Clients', fr: 'Clients' },
    roles: OFFICE,
    menu: { group: 'company', icon: Building, when: ({ hasClients }) => hasClients },
    Content: deferred('ClientsScreen'),
  }),
  client: screen({
    path: 'clients/:id',
    title: { en: 'Clients', fr: 'Clients' },
    roles: OFFICE,
    Content: deferred('ClientScreen'),
  }),
  settings: screen({
    path: 'settings',
    title: { en: 'Settings', fr: 'Paramètres' },
    roles: ADMINS,
    menu: { group: 'company', icon: Settings },
    Content: deferred('SettingsScreen'),
  }),
  rules: screen({
    path: 'settings/rules',
    title: { en: 'Working-time rules', fr: 'Règles du temps de travail' },
    roles: ADMINS,
    Content: deferred('RulesScreen'),
  }),
  companyData: screen({
    path: 'settings/data',
    title: { en: 'Company data', fr: 'Données de l’entreprise' },
    roles: ADMINS,
    Content: deferred('CompanyDataScreen'),
  }),
  import: screen({
    path: 'import',
    title: { en: 'Import', fr: 'Importer' },
    roles: PLANNERS,
    Content: deferred('ImportScreen'),
  }),
  segments: screen({
    path: 'settings/segments',
    title: { en: 'Cost segments', fr: 'Segments de coût' },
    roles: ADMINS,
    Content: deferred('SegmentsScreen'),
  }),
  directory: screen({
    path: 'directory',
    title: { en: 'Directory', fr: 'Annuaire' },
    roles: ROLES,
    menu: { group: 'company', icon: BookUser, when: ({ user }) => user.role === 'employee' },
    Content: deferred('DirectoryScreen'),
  }),

  // Personal: shown in the user's menu.
  account: screen({
    path: 'account',
    title: { en: 'My account', fr: 'Mon compte' },
    roles: ROLES,
    menu: { group: 'personal', icon: CircleUser },
    Content: deferred('AccountScreen'),
  }),
  sync: screen({
    path: 'sync',
    title: { en: 'Sync', fr: 'Synchronisation' },
    roles: STAFF,
    menu: { group: 'personal', icon: CloudUpload },
    Content: deferred('SyncScreen'),
  }),

  // Outside the menu.
  mySchedule: screen({
    path: 'schedule/mine',
    title: { en: 'My schedule', fr: 'Mon planning' },
    roles: STAFF,
    Content: deferred('MyScheduleScreen'),
  }),
  teamSchedule: screen({
    path: 'schedule/team',
    title: { en: 'Team schedule', fr: 'Planning de l’équipe' },
    roles: ['employee'],
    Content: deferred('ReadOnlyBoard'),
  }),
  openShifts: screen({
    path: 'schedule/open',
    title: { en: 'Open shifts', fr: 'Créneaux à pourvoir' },
    roles: STAFF,
    Content: deferred('OpenShiftsScreen'),
  }),
  timeOff: screen({
    path: 'schedule/time-off',
    title: { en: 'Time off', fr: 'Congés et absences' },
    roles: STAFF,
    Content: deferred('TimeOffScreen'),
  }),
  absences: screen({
    path: 'schedule/absences',
    title: { en: 'Absences and requests', fr: 'Absences et demandes' },
    roles: PLANNERS,
    Content: deferred('AbsencesScreen'),
  }),
  clock: screen({
    path: 'clock',
    title: { en: 'My clock', fr: 'Ma pointeuse' },
    roles: STAFF,
    Content: deferred('EmployeeHome'),
  }),
  timesheets: screen({
    path: 'hours/timesheets',
    title: { en: 'My timesheets', fr: 'Mes relevés d’heures' },
    roles: STAFF,
    Content: deferred('TimesheetsScreen'),
  }),
  crew: screen({
    path: 'crew',
    title: { en: 'Crew clock', fr: 'Pointage d’équipe' },
    roles: PLANNERS,
    Content: deferred('CrewScreen'),
  }),
  weekSheet: screen({
    path: 'attendance/fill',
    title: { en: 'Fill from the plan', fr: 'Remplir d’après le planning' },
    roles: PLANNERS,
    Content: deferred('WeekSheetScreen'),
  }),
  kiosks: screen({
    path: 'settings/kiosks',
    title: { en: 'Kiosks', fr: 'Bornes' },
    roles: ADMINS,
    Content: deferred('KiosksScreen'),
  }),
  kiosk: screen({
    path: 'kiosk',
    title: { en: 'Kiosk', fr: 'Borne' },
    roles: 'public',
    Content: deferred('KioskScreen'),
  }),
  signIn: screen({
    path: 'sign-in',
    title: { en: 'Sign in', fr: 'Connexion' },
    roles: 'signedOut',
    Content: SignInScreen,
  }),
  signUp: screen({
    path: 'sign-up',
    title: { en: 'Create your company', fr: 'Créez votre entreprise' },
    roles: 'signedOut',
    Content: deferred('SignUpScreen'),
  }),
  acceptInvite: screen({
    path: 'invite',
    title: { en: 'Join your team', fr: 'Rejoignez votre équipe' },
    roles: 'public',
    Content: deferred('AcceptInviteScreen'),
  }),
  forgotPassword: screen({
    path: 'forgot-password',
    title: { en: 'Reset your password', fr: 'Mot de passe oublié' },
    roles: 'public',
    Content: deferred('ForgotPasswordScreen'),
  }),
  resetPassword: screen({
    path: 'reset',
    title: { en: 'Choose a new password', fr: 'Nouveau mot de passe' },
    roles: 'public',
    Content: deferred('ResetPasswordScreen'),
  }),
  confirmEmail: screen({
    path: 'confirm',
    title: { en: 'Confirm your address', fr: 'Confirmez votre adresse' },
    roles: 'public',
    Content: deferred('ConfirmEmailScreen'),
  }),
  more: screen({
    path: 'more',
    title: { en: 'More', fr: 'Plus' },
    roles: ROLES,
    Content: deferred('MoreScreen'),
  }),
  notFound: screen({
    path: '*',
    title: { en: 'Page not found', fr: 'Page introuvable' },
    roles: ROLES,
    Content: deferred('NotFoundScreen'),
  }),
};

export type ScreenName = keyof typeof registry;
export const SCREENS: Record<ScreenName, ScreenDefinition> = registry;
export const SCREEN_NAMES = Object.keys(registry) as ScreenName[];
