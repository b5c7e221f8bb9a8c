import highlight from 'highlight.js';

window.highlightLibrary = highlight;
