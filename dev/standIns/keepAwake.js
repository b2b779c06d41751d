/** A browser grants a wake lock only to a visible, user-activated page. */
export const browserKeepAwake = { activate: async () => {}, deactivate: async () => {} };
