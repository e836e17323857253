export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** A tone's key gives its text color, and `tints` gives the background that goes with it. */
export interface Palette extends Record<Tone, string> {
  tints: Record<Tone, string>;
  heroGradient: readonly [string, string];
  page: string;
  card: string;
  line: string;
  /** The border of an input: 3:1 against `card`. */
  outline: string;
  text: string;
  secondary: string;
  onPrimary: string;
  onHero: string;
  onHeroSecondary: string;
  /** The background of a control on the hero. */
  heroControl: string;
  scrim: string;
  cardShadow: string;
  floatingShadow: string;
}

/** The palette keys that text and icons may take. */
export type ForegroundColor =
  Tone | 'text' | 'secondary' | 'onPrimary' | 'onHero' | 'onHeroSecondary';

const HERO_COLORS = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#C9D9F2',
  heroControl: 'rgba(255, 255, 255, 0.16)',
};

export const LIGHT_PALETTE: Palette = {
  ...HERO_COLORS,
  heroGradient: ['#0B2A52', '#14498C'],
  primary: '#1B62C4',
  success: '#0B7358',
  warning: '#8F5400',
  danger: '#B92A2A',
  neutral: '#55667F',
  tints: {
    primary: '#E6EFFC',
    success: '#DFF5EC',
    warning: '#FFF0D4',
    danger: '#FDE7E7',
    neutral: '#F2F4F9',
  },
  page: '#F2F4F9',
  card: '#FFFFFF',
  line: '#DFE5EE',
  outline: '#8291A8',
  text: '#0D2240',
  secondary: '#55667F',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(9, 20, 38, 0.55)',
  cardShadow: '0 2px 10px rgba(13, 34, 64, 0.06)',
  floatingShadow: '0 6px 20px rgba(13, 34, 64, 0.24)',
};

export const DARK_PALETTE: Palette = {
  ...HERO_COLORS,
  heroGradient: ['#0A1830', '#11305C'],
  primary: '#7DB4FF',
  success: '#6FDDB8',
  warning: '#FFC866',
  danger: '#FF9A9A',
  neutral: '#A2AFC3',
  tints: {
    primary: '#172B47',
    success: '#12332B',
    warning: '#3A2C10',
    danger: '#3F1C1F',
    neutral: '#0E121A',
  },
  page: '#0E121A',
  card: '#1A202C',
  line: '#2B3444',
  outline: '#66758C',
  text: '#E8ECF3',
  secondary: '#A2AFC3',
  onPrimary: '#0A1830',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 10px rgba(0, 0, 0, 0.24)',
  floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
};
