import type { VenueCategory } from './venue';

export const VENUE_CATEGORY_LABELS: Record<VenueCategory, string> = {
  library: 'Library',
  dining: 'Dining',
  cafe: 'Café',
  athletics: 'Athletics',
  arts: 'Arts',
  academic: 'Academic',
  community: 'Community',
  outdoors: 'Outdoors',
  residence: 'Residence',
  other: 'Campus spot',
};
