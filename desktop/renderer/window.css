@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

main {
  display: flex;
}

body {
  background: var(--background);
  scrollbar-color: var(--outline) transparent;
  /* As on the phones, the text of the app's own controls cannot be selected. */
  user-select: none;
}

* {
  scrollbar-width: thin;
}
