// The address bar holds the link until there are screens to open.
export const linkOptions = {};

export const forgetLink = () => history.replaceState(null, '', '/');
