export const GPS_TYPES = ['walk', 'run', 'bike', 'kayak', 'wheelchair', 'golf'] as const;
export const ENTRY_TYPES = [...GPS_TYPES, 'gym', 'photo', 'shave', 'poker'] as const;

export type GpsType = typeof GPS_TYPES[number];
export type EntryType = typeof ENTRY_TYPES[number];

type EntryKind = {
  label: string;
  /** For counts: "1 ride", "3 rides". */
  noun: string;
  /** A Material Community icon. */
  icon: string;
  /** Carries a white icon, and reads on light and dark ground. */
  color: string;
  /** The brighter shade of trails on the night map. */
  glow: string;
};

export const ENTRY_KINDS = {
  walk: {label: 'Walk', noun: 'walk', icon: 'walk', color: '#15913f', glow: '#4ade80'},
  run: {label: 'Run', noun: 'run', icon: 'run', color: '#e4570f', glow: '#ff9a4d'},
  bike: {label: 'Bike', noun: 'ride', icon: 'bike', color: '#2f6fed', glow: '#6ea8ff'},
  kayak: {label: 'Kayak', noun: 'paddle', icon: 'kayaking', color: '#0b8fa8', glow: '#3be3f5'},
  wheelchair: {label: 'Wheelchair', noun: 'wheelchair outing', icon: 'wheelchair-accessibility', color: '#9b4be8', glow: '#cd9bff'},
  golf: {label: 'Golf', noun: 'golf round', icon: 'golf', color: '#8c8500', glow: '#e9e34a'},
  gym: {label: 'Gym', noun: 'gym session', icon: 'dumbbell', color: '#db2b8a', glow: '#ff7ac0'},
  photo: {label: 'Photo', noun: 'photo', icon: 'camera', color: '#a8702d', glow: '#e8b573'},
  shave: {label: 'Shave', noun: 'shave', icon: 'razor-double-edge', color: '#667891', glow: '#b0c0d6'},
  poker: {label: 'Poker', noun: 'poker hand', icon: 'cards-playing', color: '#d42a38', glow: '#ff7b85'},
} as const satisfies Record<EntryType, EntryKind>;

export const isGpsType = (type: EntryType): type is GpsType => (GPS_TYPES as readonly EntryType[]).includes(type);
