const links = [];

/** A download takes the place of the share sheet. */
export default {
  async createFile(name) {
    const pieces = [];
    return {
      append: async (text) => void pieces.push(text),
      async share() {
        const link = document.createElement("a");
        link.download = name;
        link.href = URL.createObjectURL(new Blob(pieces, { type: "application/json" }));
        link.click();
        links.push(link);
      },
    };
  },

  removeAll: async () => links.splice(0).forEach((link) => URL.revokeObjectURL(link.href)),
};
