const BADGE_STYLES = {
  now: { tone: 'live', icon: 'circle' },
  next: { tone: 'info' },
  ended: { tone: 'neutral' },
  cancelled: { tone: 'error' },
  changed: { tone: 'warning', icon: 'swap-horizontal' },
  clash: { tone: 'info', icon: 'call-split' },
};

/** Returns the props of each Badge that an event with this appearance shows. */
export function getEventBadges(t, { status, isNext, isChanged, hasClash }) {
  const names = [
    status !== 'upcoming' && status,
    status === 'upcoming' && isNext && 'next',
    isChanged && 'changed',
    hasClash && 'clash',
  ];
  return names
    .filter(Boolean)
    .map(name => ({ ...BADGE_STYLES[name], label: t(`schedule.badges.${name}`) }));
}
