/** Jest's replacement for each imported style sheet. */
export default '';
