/** The scanner is dark in both themes. White text on each `fill` has a contrast above 4.5. */
export const SCANNER_COLORS = {
  ground: '#0C1416',
  panel: 'rgba(12, 20, 22, 0.86)',
  success: { fill: '#17784A', frame: '#5FE3A1' },
  warning: { fill: '#9A5B00', frame: '#FFC857' },
  danger: { fill: '#B3362C', frame: '#FF8A7F' },
  neutral: { fill: '#33474B', frame: '#FFFFFF' },
};

export type ScannerTone = 'success' | 'warning' | 'danger' | 'neutral';
