const PREVIEW_RULES = [
  // A multiline TextInput grows with its text.
  'textarea { field-sizing: content; }',
  // A browser assigns a touch to scrolling when it starts, before a drag can disable the scroll.
  '[aria-label^="Reorder "] { touch-action: none; }',
];

/** Gives the browser preview behaviour that React Native has by default on a phone. */
export function installPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_RULES.join('\n');
  document.head.append(styleElement);
}
