/** `fontSize` scales with the window down to `minFontSize`, and `maxFontScale` caps the system's. */
export const terminalTypography = {
  clock: { fontSize: 168, minFontSize: 96, maxFontScale: 1, weight: 'medium' },
  hero: { fontSize: 52, minFontSize: 30, maxFontScale: 1, weight: 'bold' },
  heading: { fontSize: 34, minFontSize: 22, maxFontScale: 1.15, weight: 'bold' },
  lead: { fontSize: 27, minFontSize: 17, maxFontScale: 1.3, weight: 'regular' },
  label: { fontSize: 21, minFontSize: 16, maxFontScale: 1.3, weight: 'medium' },
  compactLabel: { fontSize: 18, minFontSize: 15, maxFontScale: 1.3, weight: 'medium' },
  caption: { fontSize: 16, minFontSize: 13, maxFontScale: 1.5, weight: 'regular' },
} as const;
