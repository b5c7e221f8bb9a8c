/** The bundler collects imported style sheets into the entry point's CSS file. */
declare module '*.css';
