export const motion = {
  transitionDurationMs: 250,
  badgeSpring: { damping: 11, stiffness: 170, mass: 1 },
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
