/** The worked example of the chapter "Plotting and ARPA". */
export const BOOK_PROBLEM = {
  ownCourseDeg: 0,
  ownSpeedKn: 12,
  startHour: 8,
  observations: [
    { bearingDeg: 40, rangeNm: 8 },
    { bearingDeg: 39, rangeNm: 6.5 },
    { bearingDeg: 38, rangeNm: 5 },
  ],
  requiredCpaNm: 2,
};

/** The chapter's answers, by stage and by the label of their field. The aspect is red. */
export const BOOK_ANSWERS = {
  Track: { CPA: '0.5', 'TCPA from 0812': '20' },
  Triangle: { 'Her true course': '276', 'Her speed': '10.4', 'Her aspect at 0812': '58' },
  Alteration: { 'Your new course at 0815': '040' },
};
