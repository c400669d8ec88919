/** The venue of each library, by its `attributes.name` in the library hours service. */
export const VENUE_ID_BY_LIBRARY_NAME = new Map([
  ['Cecil H. Green Library', 'green-library'],
  ['Lathrop Library', 'lathrop-library'],
  ['Medical Library (Lane)', 'lane-medical-library'],
  ['Law Library (Robert Crown)', 'crown-law-library'],
  ['Science Library (Li and Ma)', 'science-library'],
  ['Earth Sciences Library & Map Collections (Branner)', 'branner-library'],
  ['Philosophy Library (Tanner)', 'tanner-library'],
  ['David Rumsey Map Center', 'rumsey-map-center'],
  ['Business Library', 'business-library'],
  ['Art & Architecture Library (Bowes)', 'bowes-library'],
]);
