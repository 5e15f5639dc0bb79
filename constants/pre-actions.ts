/** How the screens name and mark each pre-action. `tone` is a badge's, `color` a color role. */
export const PRE_ACTION_APPEARANCE = {
  preAlarm: { noun: 'music', icon: 'music', tone: 'music', color: 'secondary' },
  screenLight: { noun: 'light', icon: 'sun', tone: 'light', color: 'primary' },
  flashLight: { noun: 'flash', icon: 'zap', tone: 'flash', color: 'tertiary' },
} as const;
