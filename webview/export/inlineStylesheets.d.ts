/** The bundler resolves the style sheet's imports and fonts, and exports the result as text. */
declare module '*.css?inline' {
  const css: string;
  export default css;
}
