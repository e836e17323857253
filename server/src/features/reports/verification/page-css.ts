import { COLORS } from '../../../print/print-colors';

export const PAGE_CSS = `
@font-face { font-family: Jakarta; font-weight: 400; font-display: swap; src: url(/verify/fonts/regular) }
@font-face { font-family: Jakarta; font-weight: 700; font-display: swap; src: url(/verify/fonts/bold) }
:root {
  color-scheme: light dark;
  --hero: linear-gradient(135deg, #0B2A52, #14498C);
  --page: ${COLORS.sectionFill}; --card: #FFFFFF; --line: ${COLORS.dayOffFill};
  --text: ${COLORS.text}; --secondary: ${COLORS.secondary}; --primary: ${COLORS.primary};
}
.success { --tone: ${COLORS.success}; --tint: ${COLORS.successTint} }
.warning { --tone: ${COLORS.warning}; --tint: ${COLORS.warningTint} }
.danger { --tone: ${COLORS.danger}; --tint: ${COLORS.dangerTint} }
@media (prefers-color-scheme: dark) {
  :root {
    --hero: linear-gradient(135deg, #0A1830, #11305C);
    --page: #0E121A; --card: #1A202C; --line: #2B3444;
    --text: #E8ECF3; --secondary: #A2AFC3; --primary: #7DB4FF;
  }
  .success { --tone: #6FDDB8; --tint: #12332B }
  .warning { --tone: #FFC866; --tint: #3A2C10 }
  .danger { --tone: #FF9A9A; --tint: #3F1C1F }
}
* { box-sizing: border-box; margin: 0 }
body {
  background: var(--hero) top / 100% 180px no-repeat var(--page);
  color: var(--text); font: 1rem/1.5 Jakarta, system-ui, sans-serif; overflow-wrap: anywhere;
}
header, main { max-width: 30rem; margin: auto; padding: 24px 16px }
header { display: flex; align-items: center; gap: 12px; color: #FFFFFF; line-height: 1.3 }
header strong { display: block; font-size: 1.25rem }
main { display: grid; gap: 16px; padding-top: 0 }
section { padding: 20px; border-radius: 16px; background: var(--card); box-shadow: 0 2px 12px #0D224014 }
.verdict { display: grid; justify-items: center; gap: 8px; padding-block: 28px; text-align: center }
.verdict svg { padding: 16px; margin-bottom: 4px; border-radius: 50%; background: var(--tint); stroke: var(--tone) }
h1 { color: var(--tone); font-size: 1.5rem; line-height: 1.25; text-wrap: balance }
h2 { font-size: 1.125rem; line-height: 1.35 }
p, dt { color: var(--secondary) }
dl { margin: 12px 0 -12px; font-size: 0.875rem }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px 16px; padding: 12px 0; border-top: 1px solid var(--line) }
dd { font-weight: 700 }
code { font: 0.8125rem/1.5 ui-monospace, monospace; word-break: break-all }
a { padding: 14px; border-radius: 12px; background: var(--primary); color: var(--card); font-weight: 700; text-align: center; text-decoration: none }
a:hover, a:active { opacity: 0.88 }
a + p { font-size: 0.875rem; text-align: center }
`;
