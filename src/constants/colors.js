/**
 * A tone is a pair of theme colours: `colors[tone]` for text and icons, on `colors[tone + 'Container']`.
 * The tones are neutral, accent, success, info, warning, error, and the name of each topic.
 */

export const LIGHT_COLORS = {
  primary: '#111113',
  onPrimary: '#FFFFFF',
  background: '#F5F6F8',
  surface: '#FFFFFF',
  surfaceSelected: '#FFFFFF',
  text: '#16181D',
  textSecondary: '#5B616E',
  outline: '#E4E6EB',
  outlineControl: '#D0D4DC',
  outlineStrong: '#868C99',
  snackbar: '#3A3E47',
  backdrop: 'rgba(14, 15, 18, 0.5)',

  neutral: '#5B616E',
  neutralContainer: '#EBECEF',
  accent: '#9E3039',
  accentContainer: '#F5E6E7',
  success: '#1B7F4B',
  successContainer: '#E9F6EE',
  info: '#0F60BD',
  infoContainer: '#E2ECF8',
  warning: '#8A5200',
  warningContainer: '#FFF2D4',
  error: '#C4271B',
  errorContainer: '#FDEBE9',

  environment: '#1B6B47',
  environmentContainer: '#E0F0E7',
  health: '#0B7772',
  healthContainer: '#DEF0EF',
  education: '#7444BE',
  educationContainer: '#EBE4F7',
  transport: '#0F60BD',
  transportContainer: '#E0EBF7',
  economy: '#8A5200',
  economyContainer: '#F6ECDA',
  society: '#B2471A',
  societyContainer: '#FBE9E0',
  governance: '#3D4B8F',
  governanceContainer: '#E5E8F5',
  culture: '#A82C72',
  cultureContainer: '#F8E4EF',
  other: '#5B616E',
  otherContainer: '#EBECEF',
};

export const DARK_COLORS = {
  primary: '#F3F4F6',
  onPrimary: '#111113',
  background: '#0E0F12',
  surface: '#1B1D22',
  surfaceSelected: '#4A4E59',
  text: '#F3F4F6',
  textSecondary: '#A3A9B5',
  outline: '#30333B',
  outlineControl: '#4A4E59',
  outlineStrong: '#737987',
  snackbar: '#4A4E59',
  backdrop: 'rgba(0, 0, 0, 0.7)',

  neutral: '#A3A9B5',
  neutralContainer: '#2A2D34',
  accent: '#F0909A',
  accentContainer: '#382A30',
  success: '#5FD394',
  successContainer: '#20352D',
  info: '#7DB4F5',
  infoContainer: '#222F41',
  warning: '#F2C261',
  warningContainer: '#383021',
  error: '#FF8A80',
  errorContainer: '#3D2729',

  environment: '#6FD39F',
  environmentContainer: '#20352D',
  health: '#5AD4CC',
  healthContainer: '#1D3537',
  education: '#BFA0F2',
  educationContainer: '#2F2942',
  transport: '#7DB4F5',
  transportContainer: '#222F41',
  economy: '#F2C261',
  economyContainer: '#383021',
  society: '#F7A17C',
  societyContainer: '#3B2B26',
  governance: '#A5B1F0',
  governanceContainer: '#292D43',
  culture: '#F097C6',
  cultureContainer: '#3A2735',
  other: '#A3A9B5',
  otherContainer: '#2A2D34',
};

/** Solid backgrounds under `ON_FILL_COLORS`. They are the same in both colour schemes. */
export const FILL_COLORS = {
  accent: LIGHT_COLORS.accent,
  black: '#16181D',
  environment: LIGHT_COLORS.environment,
  health: LIGHT_COLORS.health,
  education: LIGHT_COLORS.education,
  transport: LIGHT_COLORS.transport,
  economy: LIGHT_COLORS.economy,
  society: LIGHT_COLORS.society,
  governance: LIGHT_COLORS.governance,
  culture: LIGHT_COLORS.culture,
  other: LIGHT_COLORS.other,
};

export const ON_FILL_COLORS = {
  onFill: '#FFFFFF',
  onFillSecondary: 'rgba(255, 255, 255, 0.88)',
  onFillAccent: DARK_COLORS.accent,
  onFillTrack: 'rgba(255, 255, 255, 0.28)',
};

export const TAB_BAR_COLORS = {
  background: '#000000',
  active: '#FFFFFF',
  inactive: '#A3A9B5',
};

/** Scanners need dark modules on a light background in both colour schemes. */
export const QR_CODE_COLORS = { foreground: '#111113', background: '#FFFFFF' };

export const CONFETTI_COLORS = ['#B23843', '#E0A526', '#DBA3A8', '#737987'];

export const BANK_COLORS = {
  bank_1: '#B84E0C',
  bank_2: '#2B7A1B',
  bank_3: '#B3122B',
  bank_4: '#5E1B44',
};

export const SHADOWS = {
  card: '0 1px 2px rgba(14, 15, 18, 0.06)',
  floating: '0 6px 16px rgba(14, 15, 18, 0.28)',
};
