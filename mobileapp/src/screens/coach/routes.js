import CitationSheet from "./CitationSheet";

export default { pages: {}, sheets: { Citation: CitationSheet } };
