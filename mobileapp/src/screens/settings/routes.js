export default { pages: {}, sheets: {} };
