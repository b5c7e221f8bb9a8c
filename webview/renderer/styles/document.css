/*
 * How a rendered document looks, on screen and on paper. It needs the custom properties of
 * shared/page.css. Blocks have bottom margins only, so splitting them into groups moves nothing.
 */
@import '../../content/content.css';
@import './text.css';
@import './blocks.css';
@import './lists.css';
@import './tables.css';
