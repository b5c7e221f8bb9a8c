import mermaid from 'mermaid';

window.mermaidLibrary = mermaid;
