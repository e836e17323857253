/** The app's light palette, with rules dark enough to survive a photocopy. */
export const COLORS = {
  text: '#0D2240',
  secondary: '#55667F',
  rule: '#B9C3D3',
  headerFill: '#E9EEF6',
  sectionFill: '#F2F4F9',
  primary: '#1B62C4',
  primaryTint: '#E6EFFC',
  success: '#0B7358',
  successTint: '#DFF5EC',
  warning: '#8F5400',
  warningTint: '#FFF0D4',
  danger: '#B92A2A',
  dangerTint: '#FDE7E7',
  dayOffFill: '#DFE5EE',
};
