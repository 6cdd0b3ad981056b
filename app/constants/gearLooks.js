/** Each category's icon: its colour in both modes, and its outline on a 32 × 32 grid. */
export const GEAR_LOOKS = {
  kite: {
    light: '#E11D48',
    dark: '#FB7185',
    outline:
      'M3.5 16C4.5 8.5 10 4.5 16 4.5S27.5 8.5 28.5 16C25 13 20.5 11.5 16 11.5S7 13 3.5 16ZM11 5.6l1.2 6.2M21 5.6l-1.2 6.2M3.5 16 16 27l12.5-11M12.5 27.5h7',
  },
  board: {
    light: '#C96A05',
    dark: '#FBBF24',
    outline:
      'M20.5 4.2a3 3 0 0 1 3.8.3l3.2 3.2a3 3 0 0 1 .3 3.8C23.5 18 18 23.5 11.5 27.8a3 3 0 0 1-3.8-.3l-3.2-3.2a3 3 0 0 1-.3-3.8C8.5 14 14 8.5 20.5 4.2ZM17.5 10.5l4 4M10.5 17.5l4 4',
  },
  bar: {
    light: '#7C3AED',
    dark: '#A78BFA',
    outline:
      'M4 17h24M7 17V4M25 17V4M16 4v18M4 15v4M28 15v4M16 22a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7Z',
  },
  harness: {
    light: '#059669',
    dark: '#34D399',
    outline:
      'M3 9c8 3 18 3 26 0l-1.5 12c-7 4-16 4-23 0ZM4 16.5h7.5M20.5 16.5H28M11.5 14.5h9v4.5h-9ZM16 19v1.5',
  },
  wing: {
    light: '#0284C7',
    dark: '#38BDF8',
    outline:
      'M2.5 20C5 11.5 10 6.5 16 6.5S27 11.5 29.5 20c-5-1.5-9.5 0-13.5 4-4-4-8.5-5.5-13.5-4ZM16 6.5V27M10 15.5l2.5-2.5M22 15.5 19.5 13',
  },
  foil: {
    light: '#4F46E5',
    dark: '#A5B4FC',
    outline:
      'M9 4.5h14M16 4.5V23M11 23h16.5M25 26l4.5-6M2.5 27c1-4 6-7.5 11.5-8-1 4.5-6 8-11.5 8Z',
  },
  wetsuit: {
    light: '#0F766E',
    dark: '#2DD4BF',
    outline:
      'M13.5 3h5v1.5l4 1.5 5 11-2.7 1.2-4-7.2L21.5 29h-3.7L16 18.5 14.2 29h-3.7l.7-18-4 7.2L4.5 17l5-11 4-1.5ZM16 7v5',
  },
  accessory: {
    light: '#C026D3',
    dark: '#E879F9',
    outline:
      'M8 4.5h12M14 4.5V11M10.5 11h7v16.5h-7ZM6 27.5h16M17.5 15h3a5 5 0 0 1 5 5v3.5M24 24h3',
  },
};
