import katex from 'katex';
import 'katex/contrib/mhchem';
import 'katex/dist/katex.css';

window.katexLibrary = katex;
