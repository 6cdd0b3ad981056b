/* The build puts in just the icons that the app uses. */
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html {
  background: #f6f8fb;
  overscroll-behavior: none;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #121212;
  }
}

/*
 * A stack navigator that is as large as the body hands scrolling to the page,
 * which carries headers and tab bars away. A fixed root leaves the body empty,
 * so each screen scrolls by itself, as on a phone.
 */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

/* Shown while the script downloads. */
#root:empty {
  background: url('../assets/icon.svg') center / 96px no-repeat;
}

/* The toast library insets and rounds its card only on phones. */
[data-testid='toast'] {
  padding-inline: 12px;
}

[data-testid='toast'] div {
  border-radius: 12px;
}
