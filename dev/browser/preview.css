/* Behaviour that React Native has on a phone and a browser lacks by default. */

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A browser assigns a touch to scrolling when it starts, before a drag can disable the scroll. */
[aria-label^='Reorder '] {
  touch-action: none;
}
