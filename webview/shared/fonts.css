@import '@fontsource-variable/inter/wght.css';
@import '@fontsource-variable/inter/wght-italic.css';
@import '@fontsource-variable/jetbrains-mono/wght.css';
@import '@fontsource-variable/jetbrains-mono/wght-italic.css';
