import type { Theme } from '../../constants/theme';

/** Returns the `boxShadow` of a surface over a map. On the dark map only an outline is visible. */
export function getOverlayShadow(theme: Theme, shadowName: 'floating' | 'marker'): string {
  return theme.isDark ? `0 0 0 1px ${theme.colors.inputBorder}` : theme.shadows[shadowName];
}
