// The colors that the app, the server's HTML pages and its mail share.

export const DARK_COLORS = {
  ground: '#000000',
  panel: '#1c1f20',
  line: '#33393a',
  ink: '#ffffff',
  muted: '#a3abad',
  accent: '#5f9ea0',
  yes: '#58b368',
  late: '#daa520',
  no: '#ec7477',
};

export type Colors = typeof DARK_COLORS;

export const LIGHT_COLORS: Colors = {
  ground: '#ffffff',
  panel: '#eceff0',
  line: '#cfd5d6',
  ink: '#000000',
  muted: '#565e60',
  accent: '#2f6f72',
  yes: '#1d7433',
  late: '#805d00',
  no: '#9b1c1c',
};
